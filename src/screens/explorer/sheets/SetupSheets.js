import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl, ToggleSegment } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { NadaiOptions } from '../../../components/pickers/NadaiOptions';
import { PickerField } from '../../../components/pickers/PickerField';
import { SoundControl, SpeedControl } from '../../../components/pickers/RecitationControls';
import { TalaOptions } from '../../../components/pickers/TalaOptions';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatNadaiName, formatTalaName } from '../../../lib/labels';
import { REPEAT_COUNTS } from '../../../lib/phrase/phrase';
import { isAnchoredToCycle } from '../../../lib/phrase/timing';
import { getTala } from '../../../lib/talas';
import { draftEdited, selectDraft } from '../../../store/explorerSlice';

function getEndingDetailKey(phrase) {
  if (phrase.repeatCount !== REPEAT_COUNTS.loop) return 'landing';
  return isAnchoredToCycle(phrase) ? 'anchoredLoop' : 'loop';
}

function SetupControls({ onOpenSheet }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const createChangeHandler = (field) => (value) => dispatch(draftEdited({ [field]: value }));
  const endingOptions = Object.entries(REPEAT_COUNTS).map(([ending, value]) => ({
    value,
    title: t(`explorer.setup.endings.${ending}`),
  }));

  return (
    <>
      <View style={styles.fields}>
        <PickerField
          title={t('music.tala')}
          value={formatTalaName(t, draft.talaId)}
          count={getTala(draft).beats}
          onPress={() => onOpenSheet('tala')}
        />
        <PickerField
          title={t('music.nadai')}
          value={formatNadaiName(t, draft.nadai)}
          count={draft.nadai}
          onPress={() => onOpenSheet('nadai')}
        />
      </View>
      <SpeedControl
        nadai={draft.nadai}
        speed={draft.speed}
        onChange={createChangeHandler('speed')}
      />
      {draft.speed === 'second' && (
        <SwitchRow
          title={t('explorer.setup.doubled')}
          detail={t('explorer.setup.doubledDetail')}
          isOn={draft.isPhraseDoubled}
          onChange={createChangeHandler('isPhraseDoubled')}
        />
      )}
      <SectionLabel title={t('explorer.setup.ending')} />
      <SegmentedControl
        label={t('explorer.setup.ending')}
        options={endingOptions}
        value={draft.repeatCount}
        onChange={createChangeHandler('repeatCount')}
      />
      <AppText variant="secondary" color={colors.bodyText}>
        {t(`explorer.setup.endingDetails.${getEndingDetailKey(draft)}`)}
      </AppText>
      <RowGroup>
        <MenuRow
          hasChevron
          icon="flag-outline"
          title={t('explorer.placement.title')}
          onPress={() => onOpenSheet('placement')}
        />
      </RowGroup>
      <SectionLabel title={t('music.sound')} />
      <SoundControl sound={draft.sound} onChange={createChangeHandler('sound')} />
      <View style={styles.fields}>
        <ToggleSegment
          title={t('explorer.setup.countIn')}
          isOn={draft.hasCountIn}
          onChange={createChangeHandler('hasCountIn')}
          style={styles.toggle}
        />
        <ToggleSegment
          title={t('explorer.setup.drone')}
          isOn={draft.droneOn}
          onChange={createChangeHandler('droneOn')}
          style={styles.toggle}
        />
      </View>
    </>
  );
}

/** The `setup` sheet, and its `tala` and `nadai` pickers, which return to it. */
export function SetupSheets({ sheetName, onOpenSheet, onClose }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const talaId = useSelector((state) => selectDraft(state).talaId);
  const kalai = useSelector((state) => selectDraft(state).kalai);
  const nadai = useSelector((state) => selectDraft(state).nadai);
  const returnToSetup = () => onOpenSheet('setup');

  return (
    <>
      <BottomSheet
        title={t('explorer.setup.title')}
        isVisible={sheetName === 'setup'}
        onClose={onClose}
      >
        <SetupControls onOpenSheet={onOpenSheet} />
      </BottomSheet>
      <BottomSheet title={t('music.tala')} isVisible={sheetName === 'tala'} onClose={returnToSetup}>
        <TalaOptions
          talaId={talaId}
          kalai={kalai}
          onChange={(changes) => dispatch(draftEdited(changes))}
          onDone={returnToSetup}
        />
      </BottomSheet>
      <BottomSheet
        title={t('music.nadai')}
        isVisible={sheetName === 'nadai'}
        onClose={returnToSetup}
      >
        <NadaiOptions
          nadai={nadai}
          onChange={(value) => {
            dispatch(draftEdited({ nadai: value }));
            returnToSetup();
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  toggle: { flexGrow: 1, minWidth: '48%' },
});
