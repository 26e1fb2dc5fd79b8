import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Tag from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../model/layer';
import type {FeatureDetails} from '../../model/protocol/editing';
import {LabelOverrideSheet} from '../cartography/labels/LabelOverrideSheet';
import {StyleAsRow} from '../cartography/style/StyleAsRow';
import {ListGroup, ListRow} from '../controls';

interface FeatureSheetExtrasProps {
  layer: VectorLayer;
  /** It is also the selected feature of `layer`. */
  feature: FeatureDetails;
  /** Closes the feature's sheet, which unmounts this component. */
  onClose(): void;
}

/** The style and label actions at the end of a feature's sheet. */
export function FeatureSheetExtras({layer, feature, onClose}: FeatureSheetExtrasProps) {
  const {t} = useTranslation('cartography');
  const navigation = useNavigation();
  const [isLabelSheetOpen, setLabelSheetOpen] = useState(false);

  function openEditor(route: 'Style' | 'Labels'): void {
    onClose();
    navigation.navigate(route, {layerId: layer.id});
  }

  return (
    <>
      <ListGroup>
        <ListRow
          chevron
          icon={Palette}
          title={t('style.featureStyle')}
          onPress={() => openEditor('Style')}
        />
        <StyleAsRow feature={{layerId: layer.id, featureId: feature.id}} onDone={onClose} />
        {layer.labelRule ? (
          <ListRow
            chevron
            icon={Tag}
            title={t('override.title')}
            value={feature.labelOverride ? t('override.changed') : undefined}
            onPress={() => setLabelSheetOpen(true)}
          />
        ) : (
          <ListRow
            chevron
            icon={Tag}
            title={t('labels.add')}
            onPress={() => openEditor('Labels')}
          />
        )}
      </ListGroup>
      {isLabelSheetOpen && (
        <LabelOverrideSheet
          layer={layer}
          feature={feature}
          onClose={() => setLabelSheetOpen(false)}
        />
      )}
    </>
  );
}
