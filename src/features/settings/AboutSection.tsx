import ExternalLink from 'lucide-react-native/icons/external-link';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, cardStyles } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { APP_VERSION } from '../../config/environment';
import { spacing } from '../../config/theme';
import { useServices } from '../../services/ServicesContext';
import { SearchServerSheet } from './SearchServerSheet';
import { selectSearchServerUrl, useSettings } from './settingsStore';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const PARAGRAPHS = [
  {
    title: `Moonward ${APP_VERSION}`,
    text: 'The moon’s position, phase and rise and set times are worked out on your phone, for any date from 1900 to 2100.',
  },
  {
    title: 'What leaves your phone',
    text: 'The words you search for go to the search server. Mapbox is asked for imagery of the areas you view on the map. Your saved locations, settings and camera view never leave the phone.',
  },
  {
    title: 'Credits',
    text: 'Moon image: USGS Astrogeology and Clementine data, public domain, by way of Stellarium. Place search and time zone borders: © OpenStreetMap contributors. Map imagery: © Mapbox and its providers. Magnetic north: the World Magnetic Model by NOAA and the British Geological Survey. Lunar theory: SunCalc. Typeface: Inter. Icons: Lucide.',
  },
];

export function AboutSection() {
  const { links } = useServices();
  const serverUrl = selectSearchServerUrl(useSettings());
  const [isEditingServer, setIsEditingServer] = useState(false);
  return (
    <Section title="About">
      <Card>
        {PARAGRAPHS.map(({ title, text }, index) => (
          <View key={title} style={[styles.paragraph, index > 0 && cardStyles.divider]}>
            <AppText weight="bold">{title}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {text}
            </AppText>
          </View>
        ))}
        <ListRow
          icon={ExternalLink}
          title="OpenStreetMap licence"
          onPress={() => links.openUrl(OPENSTREETMAP_COPYRIGHT_URL)}
          style={cardStyles.divider}
        />
        <ListRow
          icon={Server}
          title="Search server"
          subtitle={serverUrl}
          onPress={() => setIsEditingServer(true)}
          style={cardStyles.divider}
        />
      </Card>
      {isEditingServer && <SearchServerSheet onClose={() => setIsEditingServer(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ paragraph: { gap: spacing.xs, padding: spacing.md } });
