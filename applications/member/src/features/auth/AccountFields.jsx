import { TextField } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';

export const NameField = (props) => (
  <TextField name="name" label="Full name" autoComplete="name" autoCapitalize="words" {...props} />
);

export const EmailField = (props) => (
  <TextField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

const TAX_ID = 'Tax ID';

/** What this club calls the tax ID, as it reads inside a sentence. */
export const useTaxIdName = () =>
  useClub(({ taxIdLabel = TAX_ID }) => (taxIdLabel === TAX_ID ? 'tax ID' : taxIdLabel));

export function TaxIdField(props) {
  const { taxIdLabel = TAX_ID, taxIdRequired = true } = useClub();
  return (
    <TextField
      name="taxId"
      label={taxIdLabel}
      hint={`${taxIdRequired ? '' : 'Optional. '}Give it at the till to earn without your phone.`}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export const CurrentPasswordField = (props) => (
  <TextField name="password" label="Password" secret autoComplete="current-password" {...props} />
);

export const NewPasswordField = (props) => (
  <CurrentPasswordField hint="At least 8 characters." autoComplete="new-password" {...props} />
);
