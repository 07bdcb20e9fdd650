import { View } from 'react-native';

import { formatLinkUrl, parseLinkUrl } from '../../../document/links';
import { AppText, Input } from '../../common';

/** `url` is the link that `value` gives. It shows below the field if it is only a part of `value`. */
export default function AddressInput({ value, url, ...inputProps }) {
  const isExtracted = Boolean(url) && url !== parseLinkUrl(value);
  return (
    <View className="gap-1">
      <Input
        label="Web or email address"
        placeholder="example.com"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        value={value}
        {...inputProps}
      />
      {isExtracted && (
        <AppText variant="caption" color="primary" role="status" numberOfLines={2}>
          Links to {formatLinkUrl(url)}
        </AppText>
      )}
    </View>
  );
}
