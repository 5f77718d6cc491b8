import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SectionHeader } from '../common/SectionHeader';
import { GuideSheet } from './GuideSheet';
import { IMPORT_GUIDES, type ImportGuide } from './importGuides';
import { ImportLayout } from './ImportLayout';
import { StepIntro } from './StepIntro';

interface StartStepProps {
  onChooseFile: () => void;
}

export function StartStep({ onChooseFile }: StartStepProps): ReactElement {
  const [openGuide, setOpenGuide] = useState<ImportGuide | null>(null);
  return (
    <ImportLayout
      actions={
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      <ScreenScrollView>
        <StepIntro
          title="Bring your quotes with you"
          message="Choose a file and see what’s in it. Nothing is added until you save."
        />
        <View>
          <SectionHeader title="How to get your file" />
          <RowGroup>
            {IMPORT_GUIDES.map(guide => (
              <ListRow
                key={guide.name}
                icon={guide.icon}
                title={guide.name}
                subtitle={guide.summary}
                trailingIcon="chevron-right"
                onPress={() => setOpenGuide(guide)}
              />
            ))}
          </RowGroup>
        </View>
        <AppText variant="caption" color="textMuted" style={styles.note}>
          The file is read on this phone and sent nowhere.
        </AppText>
      </ScreenScrollView>
      <GuideSheet
        guide={openGuide}
        onClose={() => setOpenGuide(null)}
        onChooseFile={onChooseFile}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
