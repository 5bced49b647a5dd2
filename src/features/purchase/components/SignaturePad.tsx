import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { controlStyles, FieldMessage } from '../../../components/forms/Field';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { colors, radius, spacing } from '../../../config/theme';
import type { Signature } from '../hooks/useSignature';
import { buildStrokePath, type Point, type Stroke } from '../rules/signatureStrokes';

const PAD_HEIGHT = 180;
const STROKE_WIDTH = 3;

/** The gesture activates at the first movement, before the enclosing scroll view or the back swipe can. */
function createStrokeGesture(
  onChange: (stroke: Stroke) => void,
  onFinish: (stroke: Stroke) => void,
): PanGesture {
  let stroke: Stroke = [];
  function appendPoint({ x, y }: Point): void {
    stroke = [...stroke, { x, y }];
    onChange(stroke);
  }
  return Gesture.Pan()
    .withTestId('signature-stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(appendPoint)
    .onStart(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize(() => {
      if (stroke.length > 0) onFinish(stroke);
      stroke = [];
      onChange(stroke);
    });
}

interface SignaturePadProps {
  title: string;
  signature: Signature;
  /** The SVG holds the strokes alone, without the baseline or the placeholder. */
  svgRef: Ref<Svg>;
  error: string | null;
}

export function SignaturePad({ title, signature, svgRef, error }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const { strokes, addStroke, clear } = signature;
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const gesture = useMemo(() => createStrokeGesture(setActiveStroke, addStroke), [addStroke]);
  const finishedPaths = useMemo(
    () => strokes.map((stroke, index) => <Path key={index} testID="stroke" d={buildStrokePath(stroke)} />),
    [strokes],
  );
  const isBlank = strokes.length === 0 && activeStroke.length === 0;

  return (
    <Column gap="xs">
      <SectionTitle
        title={title}
        trailing={
          <Button
            label={t('consent.signature.clear')}
            variant="link"
            isCompact
            isDisabled={isBlank}
            onPress={clear}
          />
        }
      />
      <View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            collapsable={false}
            role="img"
            testID="signature-pad"
            aria-label={t('consent.signature.pad')}
            style={[styles.pad, error !== null && controlStyles.invalid]}
          >
            <View style={styles.guide}>
              {isBlank && (
                <Text variant="small" color="muted" align="center">
                  {t('consent.signature.placeholder')}
                </Text>
              )}
            </View>
            <Svg ref={svgRef} width="100%" height="100%" style={styles.canvas}>
              <G
                fill="none"
                stroke={colors.ink}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                {finishedPaths}
                {activeStroke.length > 0 && <Path d={buildStrokePath(activeStroke)} />}
              </G>
            </Svg>
          </View>
        </GestureDetector>
        <View style={styles.error}>
          <FieldMessage error={error} />
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: PAD_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  guide: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxl,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'none',
  },
  // Overlays the pad, so that removing the message after the first stroke does not move the pad.
  error: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  canvas: { zIndex: 1, pointerEvents: 'none' },
});
