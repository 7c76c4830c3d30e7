import { useLingui } from "@lingui/react/macro";
import { NO_CRITERIA } from "@nested-list-notes/outline/model";
import { boundOf, dayOfBound } from "@nested-list-notes/outline/search";
import { View } from "react-native";
import { DateField } from "@/components/dates/date-field";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { setCriteria, useSearch } from "@/stores/search-store";
import { TagFilter } from "./tag-filter";

function DueRange() {
  const { t } = useLingui();
  const { dueFrom, dueTo } = useSearch((state) => state.criteria);
  const isBackwards = dueFrom !== null && dueTo !== null && dueTo < dueFrom;
  return (
    <>
      <DateField
        label={t`Due from`}
        value={dueFrom === null ? null : dayOfBound(dueFrom)}
        onChange={(day) => setCriteria({ dueFrom: day === null ? null : boundOf(day) })}
      />
      <DateField
        label={t`Due until`}
        value={dueTo === null ? null : dayOfBound(dueTo)}
        onChange={(day) => setCriteria({ dueTo: day === null ? null : boundOf(day) })}
        error={isBackwards ? t`The range ends before it starts, so nothing falls in it.` : null}
      />
    </>
  );
}

interface FiltersSheetProps {
  onClose(): void;
}

export function FiltersSheet({ onClose }: FiltersSheetProps) {
  const { t } = useLingui();
  const criteria = useSearch((state) => state.criteria);
  const toggles = [
    { name: "overdue", label: t`Overdue` },
    { name: "startReached", label: t`Start reached` },
    { name: "hasRefs", label: t`Has references` },
  ] as const;

  return (
    <Sheet title={t`Filters`} onClose={onClose}>
      <View className="gap-1">
        <Segmented
          label={t`Status`}
          options={[
            { value: "all", label: t`All items` },
            { value: "open", label: t`Open tasks` },
            { value: "done", label: t`Done tasks` },
          ]}
          value={criteria.status}
          onChange={(status) => setCriteria({ status })}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {toggles.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              selected={criteria[name]}
              onPress={() => setCriteria({ [name]: !criteria[name] })}
            />
          ))}
        </View>
      </View>
      <DueRange />
      <TagFilter />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label={t`Clear filters`}
          className="grow"
          onPress={() => setCriteria({ ...NO_CRITERIA, query: criteria.query })}
        />
        <Button label={t`Show results`} className="grow" onPress={onClose} />
      </View>
    </Sheet>
  );
}
