import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/brand/mark.png';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { Caption, Title } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TextCard } from '../ui/TextCard';

const TOPICS = [
  {
    icon: 'lock-closed-outline',
    title: 'Your privacy',
    text: 'Ownsky has no account, server, ads or analytics. Your birth data, readings and journal are stored only on this phone, and are left out of its cloud backups. Something leaves only when you save a backup file or share an image.',
  },
  {
    icon: 'planet-outline',
    title: 'How readings are made',
    text: 'Your phone works out where the planets are at noon, and measures their angles to your birth chart. Each of these transits is scored by how close and how weighty it is. Their balance sets the Vibe, and the strongest sets the Focus.\n\nThe words come from a built-in library of text, written in advance by a language model for each kind of transit.',
  },
  {
    icon: 'leaf-outline',
    title: 'For reflection',
    text: 'Readings are for reflection. They do not predict what will happen, and they are not medical, legal or financial advice. Keep what is useful and leave the rest.',
  },
  {
    icon: 'ribbon-outline',
    title: 'Credits',
    text: 'Places: GeoNames (geonames.org), adapted under CC BY 4.0.\nTime zones: the IANA time zone database.\nPlanet positions: Astronomy Engine by Don Cross, MIT License.\nFonts: Fraunces and DM Sans, SIL Open Font License.\nIcons: Ionicons, MIT License.',
  },
];

export function AboutView() {
  const { appVersion } = useServices();
  return (
    <FadeUpGroup>
      <View style={styles.header}>
        <Image aria-hidden source={markImage} style={styles.emblem} />
        <Title>Ownsky</Title>
        <Caption>Version {appVersion}</Caption>
      </View>
      {TOPICS.map(({ icon, title, text }) => (
        <TextCard key={title} leading={<Badge icon={icon} />} title={title} text={text} />
      ))}
    </FadeUpGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: SPACING.sm },
  emblem: { width: 104, height: 104, marginBottom: SPACING.sm },
});
