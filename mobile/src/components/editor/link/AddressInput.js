import { Input } from '../../common';

export const ADDRESS_HINT = 'Use a web address like example.com, or an email address.';

export default function AddressInput(inputProps) {
  return (
    <Input
      label="Web or email address"
      placeholder="example.com"
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      returnKeyType="done"
      {...inputProps}
    />
  );
}
