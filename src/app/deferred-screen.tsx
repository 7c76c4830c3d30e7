import type { ComponentType } from "react";
import { Failure } from "@/components/navigation/failure";
import { Screen } from "@/components/ui/screen";
import { isEarly, useAccountStore } from "@/stores/account-store";
import { type Deferred, loadDeferred, useDeferred } from "./use-deferred";

type DeferredName = keyof Deferred["screens"];

interface DeferredScreenProps {
  route: { name: string };
}

/** Shows the screen of its route's name, which is not part of the first script. */
export function DeferredScreen(props: DeferredScreenProps) {
  const { loaded, failure } = useDeferred(true);
  // These screens count on an open account, and a link can lead to one from the early view.
  const waits = useAccountStore(isEarly);
  if (!loaded || waits)
    return <Screen>{failure ? <Failure cause={failure} onRetry={loadDeferred} /> : null}</Screen>;
  const Content = loaded.screens[
    props.route.name as DeferredName
  ] as ComponentType<DeferredScreenProps>;
  return <Content {...props} />;
}
