import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Group, Icon, Row, Screen, Section, Text } from '../common';

const PRIVACY_STATEMENT = [
  {
    title: 'What is stored',
    detail:
      'Your e-mail address, name, gear, activities, tracks, routes and photos, on this phone and on the Bike Ski Log server.',
  },
  {
    title: 'Who sees it',
    detail:
      'No other rider. There are no ads or leaderboards, and nothing is sold. A shop that you link sees that item’s parts and services, never your activities or places.',
  },
  {
    title: 'Your location',
    detail: 'It is read only on the Record tab and while you record. Maps come from the app and from our own server.',
  },
  {
    title: 'Other services',
    detail:
      'A service that you connect sends us your activities, and gets only the routes that you send to it. Crash reports go to Bugsnag, without your tracks.',
  },
  {
    title: 'Leaving',
    detail: 'You can download all your rides or delete your account at any time.',
  },
];

const DATA_CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    detail: 'Map and trail data, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'Natural Earth', detail: 'World map, public domain', url: 'https://www.naturalearthdata.com' },
  { title: 'ESA WorldCover', detail: 'Land cover, CC BY 4.0', url: 'https://esa-worldcover.org' },
];

export function AboutScreen() {
  const { appVersion, browser } = useServices();
  const openLink = useAction((url: string) => browser.open(url));
  return (
    <Screen title="About">
      <Text kind="title">Bike Ski Log</Text>
      <Text tone="secondary">Version {appVersion} · Free, and no card is needed</Text>
      <Section title="Privacy">
        <Group>
          {PRIVACY_STATEMENT.map((row) => (
            <Row key={row.title} {...row} />
          ))}
        </Group>
      </Section>
      <Section title="Data credits">
        <Group>
          {DATA_CREDITS.map(({ url, ...row }) => (
            <Row
              key={url}
              {...row}
              role="link"
              trailing={<Icon name="open-in-new" tone="secondary" size={18} />}
              onPress={() => openLink.run(url)}
            />
          ))}
        </Group>
      </Section>
      <Text kind="detail">Set in Barlow (SIL Open Font License). Icons by Material Design Icons (Apache 2.0).</Text>
    </Screen>
  );
}
