import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {
  joinMeasurement,
  measureConsumption,
  measureDistance,
  measureDuration,
} from '@/domain/format/measurements';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {MapBackdrop} from '@/shared/ui/MapBackdrop';
import {Stat} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import {BoltShape, LandscapeShape, PhotoShape, PinShape, RouteShape} from './TourShapes';

function Canvas({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMid slice">
        {children}
      </Svg>
    </View>
  );
}

export function ChargingPicture(): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Canvas>
        <MapBackdrop />
        <PinShape x={44} y={84} availability="4/6" power="150 kW" color={palette.statusAvailable} />
        <PinShape x={196} y={112} availability="0/4" power="50 kW" color={palette.statusOccupied} />
        <PinShape x={70} y={164} availability="2/2" power="22 kW" color={palette.statusAvailable} />
        <Circle cx={244} cy={196} r={22} fill={palette.userPosition} opacity={0.2} />
        <Circle
          cx={244}
          cy={196}
          r={8}
          fill={palette.userPosition}
          stroke="white"
          strokeWidth={3}
        />
      </Canvas>
      <Card className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            Riverside Hub
          </Text>
          <Text variant="caption" numberOfLines={1}>
            €0.49/kWh
          </Text>
        </View>
        <Badge label="4 of 6 free" color="statusAvailable" />
      </Card>
    </>
  );
}

export function RecordingPicture(): ReactElement {
  const units = useUnits();
  return (
    <>
      <Canvas>
        <MapBackdrop />
        <RouteShape />
        <PhotoShape x={112} y={168} />
        <BoltShape x={184} y={118} />
        <PhotoShape x={236} y={88} />
      </Canvas>
      <Card className="flex-row justify-between py-3">
        <Stat label="Distance" measurement={measureDistance(128_000, units)} />
        <Stat label="Moving" measurement={measureDuration(6_120)} />
        <Stat label="Photos" measurement={{value: '2', unit: ''}} />
      </Card>
    </>
  );
}

export function JournalPicture(): ReactElement {
  const units = useUnits();
  const figures = [measureDistance(486_000, units), measureConsumption(17.8, units)];
  return (
    <>
      <Canvas>
        <LandscapeShape />
      </Canvas>
      <Card className="py-3">
        <Text variant="rowTitle" numberOfLines={1}>
          Over the Alps to Cortina
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {figures.map(joinMeasurement).join(' · ')}
        </Text>
      </Card>
    </>
  );
}
