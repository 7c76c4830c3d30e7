import { fireEvent, screen } from "@testing-library/react-native";
import { recordPurchase } from "@/core/account-calls";
import { purchases } from "@/core/purchases";
import { renderInApp } from "../../../test/support/render";
import { PurchaseScreen } from "./purchase-screen";

// The browser tests take a purchase all the way to the server.
jest.mock("@/core/account-calls", () => ({
  recordPurchase: jest.fn(),
  accountQuery: {
    queryKey: ["account"],
    queryFn: () => ({ user: { entitlement: "none" }, purchasesAvailable: true }),
  },
}));
jest.useFakeTimers();

test.each([
  ["cancel", "The purchase was cancelled."],
  ["fail", "The store couldn't complete this. You were not charged."],
])("a purchase set to %s says so and records nothing", async (outcome, message) => {
  purchases.outcome = outcome;
  renderInApp(<PurchaseScreen />);
  fireEvent.press(await screen.findByRole("button", { name: "Buy for $4.99" }));
  expect(await screen.findByText(message)).toBeTruthy();
  expect(recordPurchase).not.toHaveBeenCalled();
});
