import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { CHARCOAL, WHITE } from '../../constants/swatches';
import { encodeQrCode, QUIET_ZONE } from '../../rendering/layers/qrCode';
import { AppText } from '../common';
import ProjectThumbnail from '../projects/ProjectThumbnail';

const QR_CODE_SIDE = 124;

function QrCode({ text }) {
  const { moduleCount, pathData } = encodeQrCode(text);
  const side = moduleCount + 2 * QUIET_ZONE;
  const viewBox = `${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`;
  return (
    <View className="rounded-control" style={{ backgroundColor: WHITE }}>
      <Svg width={QR_CODE_SIDE} height={QR_CODE_SIDE} viewBox={viewBox}>
        <Path d={pathData} fill={CHARCOAL} />
      </Svg>
    </View>
  );
}

/** The view that becomes the share card's image. Its colors do not follow the theme. */
export default function ShareCard({ summary, ref }) {
  return (
    // Android can capture only a view that is not collapsed into its parent.
    <View ref={ref} collapsable={false} className="w-72 bg-onStage">
      <View className="items-center p-5">
        <ProjectThumbnail summary={summary} maxWidth={240} maxHeight={154} />
      </View>
      <View className="flex-row items-center gap-3 border-t-4 border-accent bg-brand p-4">
        <View className="flex-1 gap-1">
          <AppText variant="label" color="onStage" numberOfLines={4} allowFontScaling={false}>
            {summary.title}
          </AppText>
          <AppText variant="caption" color="onStage" allowFontScaling={false}>
            Scan to read it
          </AppText>
        </View>
        <QrCode text={summary.share.webLink} />
      </View>
    </View>
  );
}
