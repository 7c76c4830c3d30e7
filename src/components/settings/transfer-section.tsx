import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { ImportError } from "@nested-list-notes/outline/formats/import-error";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { exportOutline, importFile, type OnProgress } from "@/core/transfer";
import { zoomTo } from "@/core/zoom";
import { pickFile } from "@/lib/files";
import { showToast } from "@/lib/toast";
import { importCause } from "./import-cause";

interface ProgressProps {
  label: string;
  percent: number;
}

function Progress({ label, percent }: ProgressProps) {
  return (
    <View className="gap-2 px-3.5 py-3">
      <Text variant="small" tone="muted" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} done={percent} total={100} />
    </View>
  );
}

interface FailureProps {
  title: string;
  cause: string;
}

function Failure({ title, cause }: FailureProps) {
  return (
    <View accessible role="alert" className="bg-destructive-soft px-3.5 py-3">
      <Text variant="heading" tone="destructive">
        {title}
      </Text>
      <Text variant="small" numberOfLines={6}>
        {cause}
      </Text>
    </View>
  );
}

export function TransferSection() {
  const { t } = useLingui();
  const [progress, setProgress] = useState<ProgressProps | null>(null);
  const [failure, setFailure] = useState<FailureProps | null>(null);

  const run = (label: string, title: string, work: (onProgress: OnProgress) => Promise<void>) => {
    if (progress) return;
    setFailure(null);
    work((share) => setProgress({ label, percent: Math.round(share * 100) }))
      .catch((error: Error) =>
        setFailure(
          error instanceof ImportError
            ? { title: t`File not recognised`, cause: importCause(error.problem) }
            : { title, cause: error.message },
        ),
      )
      .finally(() => setProgress(null));
  };

  const startExport = () =>
    run(t`Exporting…`, t`The export failed`, (onProgress) => {
      onProgress(0);
      return exportOutline(undefined, onProgress);
    });

  const startImport = () =>
    run(t`Importing…`, t`The import failed`, async (onProgress) => {
      const file = await pickFile();
      if (!file) return;
      onProgress(0);
      const { rootId, items } = await importFile(file, onProgress);
      const count = items.length;
      showToast({
        text: plural(count, { one: "# item imported", other: "# items imported" }),
        action: { label: t`Show`, run: () => zoomTo(rootId) },
      });
    });

  return (
    <Card
      label={t`Your outline`}
      note={t`Export makes one zip with JSON, Markdown and OPML. Import takes that zip, its JSON, or OPML from another outliner.`}
    >
      {/* Above the rows, which may be the last thing on screen. */}
      {progress ? <Progress {...progress} /> : null}
      {failure ? <Failure {...failure} /> : null}
      <CardRow icon={Download} label={t`Export`} trailing={null} onPress={startExport} />
      <CardRow icon={Upload} label={t`Import`} trailing={null} onPress={startImport} />
    </Card>
  );
}
