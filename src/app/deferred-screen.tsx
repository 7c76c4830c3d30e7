import type { ComponentType } from "react";
import { Failure } from "@/components/navigation/failure";
import { Screen } from "@/components/ui/screen";
import { type Deferred, loadDeferred, useDeferred } from "./use-deferred";

export type DeferredName = keyof Deferred["screens"];

interface DeferredScreenProps {
  route: { name: string };
}

/** Shows the screen of its route's name, which is not part of the first script. */
export function DeferredScreen(props: DeferredScreenProps) {
  const { loaded, failure } = useDeferred(true);
  if (!loaded)
    return <Screen>{failure ? <Failure cause={failure} onRetry={loadDeferred} /> : null}</Screen>;
  const Content = loaded.screens[
    props.route.name as DeferredName
  ] as ComponentType<DeferredScreenProps>;
  return <Content {...props} />;
}
