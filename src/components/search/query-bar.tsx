import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { Box } from "@/components/lean/lean";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { setCriteria, useSearch } from "@/stores/search-store";

const MAX_QUERY_LENGTH = 1000;

export function QueryBar() {
  const { t } = useLingui();
  const query = useSearch((state) => state.criteria.query);
  const wantsFocus = useSearch((state) => state.wantsFocus);
  const isShown = useIsFocused();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!wantsFocus || !isShown) return;
    input.current?.focus();
    useSearch.setState({ wantsFocus: false });
  }, [wantsFocus, isShown]);

  const clear = () => {
    setCriteria({ query: "" });
    input.current?.focus();
  };

  return (
    <Field
      ref={input}
      role="searchbox"
      label={t`Search`}
      hideLabel
      placeholder={t`Search your outline`}
      value={query}
      onChangeText={(typed) => setCriteria({ query: typed })}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      selectTextOnFocus
      className="flex-1"
      leading={<Icon icon={Search} size={18} />}
      trailing={
        // Hidden and not unmounted, so that the first key has only its results to draw.
        <Box className={query ? "" : "hidden"}>
          <IconButton icon={X} label={t`Clear the text`} onPress={clear} />
        </Box>
      }
    />
  );
}
