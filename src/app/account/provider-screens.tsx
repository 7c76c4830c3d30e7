import { useLingui } from "@lingui/react/macro";
import { PROVIDER_NAMES, type Provider, proofSchema } from "@nested-list-notes/sync/account-api";
import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Unlink from "lucide-react-native/icons/unlink";
import { type AccountFormProps, FormPage } from "@/components/account/form-page";
import { ProofField, useProofForm } from "@/components/account/proof-field";
import { SubmitButton } from "@/components/account/submit-button";
import { EmptyState } from "@/components/ui/empty-state";
import { PageIntro } from "@/components/ui/page-intro";
import { changeAccount, linkProvider } from "@/core/account-calls";

function ProviderForm({ provider, account, onDone }: AccountFormProps & { provider: Provider }) {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const form = useProofForm(account);
  const name = PROVIDER_NAMES[provider];
  const isLinked = account.identities.some((identity) => identity.provider === provider);

  if (!account.user.emailVerified) {
    return (
      <EmptyState
        icon={BadgeCheck}
        title={t`Verify your address first`}
        help={t`${name} can be linked once your e-mail address is verified.`}
        action={{ label: t`Verify your address`, run: () => navigate("VerifyEmail") }}
      />
    );
  }
  if (isLinked && !account.hasPassword && account.identities.length === 1) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t`${name} is your only way in`}
        help={t`Set a password before you unlink it.`}
        action={{ label: t`Set a password`, run: () => navigate("ChangePassword") }}
      />
    );
  }

  const submit = () =>
    form.submit(proofSchema, async (proof) => {
      if (isLinked) {
        await changeAccount("DELETE", `/account/identities/${provider}`, proof);
        onDone(t`${name} is unlinked`);
      } else if (await linkProvider(provider, proof)) onDone(t`${name} is linked`);
    });
  const label = isLinked ? t`Unlink ${name}` : t`Link ${name}`;
  return (
    <>
      <PageIntro
        icon={isLinked ? Unlink : Link}
        title={label}
        text={
          isLinked
            ? t`You will no longer be able to sign in with ${name}. Your content stays as it is.`
            : t`You will be able to sign in to this account with ${name} too.`
        }
      />
      <ProofField account={account} form={form} onSubmit={submit} />
      <SubmitButton
        form={form}
        variant={isLinked ? "destructive" : "primary"}
        label={label}
        onPress={submit}
      />
    </>
  );
}

const AppleForm = (props: AccountFormProps) => <ProviderForm provider="apple" {...props} />;
const GoogleForm = (props: AccountFormProps) => <ProviderForm provider="google" {...props} />;

export const AppleScreen = () => <FormPage title={PROVIDER_NAMES.apple} form={AppleForm} />;
export const GoogleScreen = () => <FormPage title={PROVIDER_NAMES.google} form={GoogleForm} />;
