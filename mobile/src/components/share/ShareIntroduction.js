import { View } from 'react-native';

import { AppText, CardSection, Icon } from '../common';

const BENEFITS = [
  { icon: 'globe-outline', text: 'Anyone with the link can turn its pages in a browser.' },
  { icon: 'radio-outline', text: 'Present it live, print its QR code, or put it on a website.' },
  { icon: 'key-outline', text: 'Add a passcode or stop sharing at any time.' },
];

export default function ShareIntroduction() {
  return (
    <CardSection title="Share it with a link">
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3 py-2">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-primaryTint">
            <Icon name={icon} size={20} color="primary" />
          </View>
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </CardSection>
  );
}
