import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, DrawingText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { PageScrollView, StackPage } from '../components/StackPage';
import { colors, radii, spacing } from '../config/theme';
import { FigureEightIllustration } from '../features/orientation/FigureEightIllustration';

const STEPS = [
  {
    title: 'Step away from metal',
    text: 'Cars, railings, tripods, speakers and magnetic cases all pull the compass off course.',
  },
  {
    title: 'Go back and wave a figure-8',
    text: 'With Compass or AR open, draw a wide 8 in the air a few times, rolling your wrist so the phone faces every way.',
  },
  {
    title: 'Check against something you can see',
    text: 'Even a calibrated phone can be several degrees off. In AR, drag the overlay sideways onto the real moon or a landmark.',
  },
];

export function CalibrationScreen() {
  const navigation = useNavigation();
  return (
    <StackPage
      title="Recalibrate"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <PageScrollView>
        <Card
          accessible
          role="img"
          aria-label="A phone moving along a figure-8"
          style={styles.illustration}
        >
          <FigureEightIllustration />
        </Card>
        {STEPS.map(({ title, text }, index) => (
          <View key={title} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <DrawingText variant="bodySmall" weight="bold" color="accent">
                {index + 1}
              </DrawingText>
            </View>
            <View style={styles.texts}>
              <AppText variant="titleSmall">{title}</AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          </View>
        ))}
      </PageScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: spacing.lg, backgroundColor: colors.skyZenith },
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1, gap: spacing.xs, paddingTop: 2 },
});
