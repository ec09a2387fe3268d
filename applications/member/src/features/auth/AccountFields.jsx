import { TextField } from '@shared/components';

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

export const TaxIdField = (props) => (
  <TextField
    name="taxId"
    label="Tax ID"
    hint="Give it at the till to earn without your phone."
    autoCapitalize="characters"
    autoCorrect={false}
    {...props}
  />
);

export const CurrentPasswordField = (props) => (
  <TextField name="password" label="Password" secret autoComplete="current-password" {...props} />
);

export const NewPasswordField = (props) => (
  <CurrentPasswordField hint="At least 8 characters." autoComplete="new-password" {...props} />
);
