import { useNavigation } from '@react-navigation/native';
import Magnet from 'lucide-react-native/icons/magnet';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { PageScrollView, StackPage } from '../components/StackPage';
import { AboutSection } from '../features/settings/AboutSection';
import { PreferenceControls } from '../features/settings/PreferenceControls';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <StackPage title="Settings">
      <PageScrollView>
        <PreferenceControls />
        <Card>
          <ListRow
            icon={Magnet}
            title="Recalibrate the compass"
            subtitle="When the dial or the AR view points the wrong way"
            onPress={() => navigation.navigate('Calibration')}
          />
        </Card>
        <AboutSection />
      </PageScrollView>
    </StackPage>
  );
}
