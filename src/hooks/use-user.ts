import { useQuery } from "@tanstack/react-query";
import { accountQuery } from "@/core/account-calls";
import { queryClient } from "@/lib/query-client";

/** The signed-in account: at once from the device's cache, then from the server. */
export function useUser() {
  return useQuery(accountQuery, queryClient);
}
