import { msg } from "@lingui/core/macro";
import Cloud from "lucide-react-native/icons/cloud";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";

export const SYNC_LOOKS = {
  synced: { icon: CloudCheck, name: msg`Synced`, label: msg`Sync: synced` },
  syncing: { icon: Cloud, name: msg`Syncing`, label: msg`Sync: syncing` },
  offline: { icon: CloudOff, name: msg`Offline`, label: msg`Sync: offline` },
  error: { icon: CloudAlert, name: msg`Error`, label: msg`Sync: error` },
};
