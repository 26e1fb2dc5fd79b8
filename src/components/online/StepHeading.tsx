import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Row, Text, useBackHandler} from '../controls';

interface StepHeadingProps {
  title: string;
  subtitle: string;
  onBack(): void;
}

/** Names the server of a later step of a tab. Its button and the system's Back leave the step. */
export function StepHeading({title, subtitle, onBack}: StepHeadingProps) {
  const {t} = useTranslation();
  useBackHandler(true, onBack);
  return (
    <Row gap="md">
      <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      <View style={styles.texts}>
        <Text role="heading" variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
