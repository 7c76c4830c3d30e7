import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, Text } from "react-native";
import { useZoom } from "@/stores/zoom-store";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { Breadcrumb } from "./breadcrumb";
import { MAX_FONT_SCALE } from "./fit-crumbs";

/** What the header leaves on a screen 320 points wide. */
const WIDTH = 180;

test.each([1, 2, 3.5])(
  "at %s times the text size, a deep path stays on one line",
  async (scale) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: scale } });
    const { replica } = await openTestAccount();
    replica.write(
      Array.from({ length: 25 }, (_, depth) => ({
        entity: "item",
        entityId: `${depth}`,
        payload: {
          content: `Chapter ${depth}`,
          parentId: depth ? `${depth - 1}` : null,
          sortKey: "a0",
        },
      })),
    );
    useZoom.setState({ zoomId: "24" });
    renderInApp(<Breadcrumb likelyWidth={WIDTH} />);

    for (const name of ["Root", "Show all 25 levels", "Chapter 24"]) {
      expect(screen.getByRole("button", { name })).toBeTruthy();
    }
    const taken = screen
      .getAllByRole("button")
      .map(({ props }) => StyleSheet.flatten(props.style))
      .reduce((sum, { width, minWidth }) => sum + (width ?? minWidth), 0);
    expect(WIDTH - taken).toBeGreaterThanOrEqual(44);
    expect(screen.getByText("Chapter 24").props.numberOfLines).toBe(1);
    for (const { props } of screen.UNSAFE_getAllByType(Text)) {
      expect(props.maxFontSizeMultiplier).toBe(MAX_FONT_SCALE);
    }
  },
);
