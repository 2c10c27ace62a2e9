import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { StillHand } from '../../components/hand/StillHand';
import { colors, handHeights, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { AboutRow } from './AboutRow';
import { LicenseLink } from './LicenseLink';

// The text of a row is under `settings.about.<section name>.<row name>`.
const SECTIONS = [
  {
    name: 'privacy',
    iconColor: colors.successText,
    rows: [
      { name: 'collection', icon: 'shield-checkmark' },
      { name: 'storage', icon: 'phone-portrait-outline' },
      { name: 'backup', icon: 'cloud-done' },
    ],
  },
  {
    name: 'credits',
    iconColor: colors.phraseHighlight,
    rows: [
      { name: 'voice', icon: 'chatbubble-ellipses', licenseId: 'gpl' },
      { name: 'tabla', icon: 'disc', licenseId: 'cc0' },
      { name: 'synthesized', icon: 'pulse' },
      { name: 'fonts', icon: 'text', licenseId: 'ofl' },
      { name: 'icons', icon: 'shapes', licenseId: 'mit' },
    ],
  },
];

export function AboutScreen() {
  const t = useTranslator();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <StillHand gesture="clap" hasClapMark height={handHeights.s} />
          <AppText variant="title" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <AppText variant="secondary" color={colors.captionText}>
            {t('settings.about.version', { version: appConfig.expo.version })}
          </AppText>
          <AppText color={colors.bodyText} align="center" style={styles.description}>
            {t('settings.about.description')}
          </AppText>
        </View>
        {SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionLabel title={t(`settings.about.${section.name}.title`)} />
            <RowGroup>
              {section.rows.map(({ name, icon, licenseId }) => (
                <AboutRow
                  key={name}
                  icon={icon}
                  iconColor={section.iconColor}
                  title={t(`settings.about.${section.name}.${name}.title`)}
                  detail={t(`settings.about.${section.name}.${name}.detail`)}
                >
                  {licenseId && <LicenseLink licenseId={licenseId} />}
                </AboutRow>
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  appName: { marginTop: spacing.sm },
  description: { maxWidth: 280, marginTop: spacing.sm },
});
