import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/hooks/useTheme';
import { toRadians, wrapLongitude } from '@/utils/geodesy';

const VIEW_BOX = '-100 -100 200 200';
const ARROW_PATH = 'M0-54 31 40 0 22-31 40Z';
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];
const ROTATION_DURATION_MS = 250;

function buildTickPath(stepDeg: number, innerRadius: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const x = Math.sin(toRadians(index * stepDeg));
    const y = Math.cos(toRadians(index * stepDeg));
    return `M${x * innerRadius} ${y * innerRadius}L${x * 95} ${y * 95}`;
  }).join('');
}

const MINOR_TICK_PATH = buildTickPath(5, 90);
const MAJOR_TICK_PATH = buildTickPath(30, 85);

/** Rotates the short way, so that 359° to 1° is not a full turn. */
function useRotationStyle(angleDeg: number) {
  const targetDeg = useRef(angleDeg);
  const rotationDeg = useSharedValue(angleDeg);
  useEffect(() => {
    targetDeg.current += wrapLongitude(angleDeg - targetDeg.current);
    rotationDeg.set(withTiming(targetDeg.current, { duration: ROTATION_DURATION_MS }));
  }, [angleDeg, rotationDeg]);
  return useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));
}

interface CardinalLetterProps {
  letter: string;
  angleDeg: number;
  headingDeg: number;
  insetPt: number;
}

/** Travels with the dial but stays upright, since a turned W reads as M or E. */
function CardinalLetter({ letter, angleDeg, headingDeg, insetPt }: CardinalLetterProps) {
  const uprightStyle = useRotationStyle(headingDeg - angleDeg);
  return (
    <View
      style={[styles.layer, { paddingTop: insetPt, transform: [{ rotate: `${angleDeg}deg` }] }]}
    >
      <Animated.View style={uprightStyle}>
        <AppText
          variant="heading"
          color={angleDeg === 0 ? 'text' : 'secondaryText'}
          allowFontScaling={false}
        >
          {letter}
        </AppText>
      </Animated.View>
    </View>
  );
}

interface CompassDialProps {
  sizePt: number;
  /** The direction at the top of the dial. */
  headingDeg: number;
  /** Null when the target is too near to have a direction. */
  bearingDeg: number | null;
}

export function CompassDial({ sizePt, headingDeg, bearingDeg }: CompassDialProps) {
  const { colors } = useTheme();
  const dialStyle = useRotationStyle(-headingDeg);
  const arrowStyle = useRotationStyle((bearingDeg ?? 0) - headingDeg);
  const svgProps = { width: sizePt, height: sizePt, viewBox: VIEW_BOX };

  return (
    <View style={{ width: sizePt, height: sizePt }}>
      <Animated.View style={[styles.layer, dialStyle]}>
        <Svg {...svgProps}>
          <Circle r={99} fill={colors.card} stroke={colors.border} strokeWidth={0.6} />
          <Path d={MINOR_TICK_PATH} stroke={colors.border} strokeWidth={1} />
          <Path d={MAJOR_TICK_PATH} stroke={colors.secondaryText} strokeWidth={1.4} />
        </Svg>
        {CARDINAL_LETTERS.map((letter, index) => (
          <CardinalLetter
            key={letter}
            letter={letter}
            angleDeg={index * 90}
            headingDeg={headingDeg}
            insetPt={sizePt * 0.085}
          />
        ))}
      </Animated.View>
      <Animated.View style={[styles.layer, arrowStyle]}>
        <Svg {...svgProps}>
          {bearingDeg === null ? (
            <>
              <Circle r={44} fill={colors.accentTint} />
              <Circle r={18} fill={colors.accent} />
            </>
          ) : (
            <Path
              d={ARROW_PATH}
              fill={colors.accent}
              stroke={colors.accent}
              strokeWidth={6}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, alignItems: 'center' } });
