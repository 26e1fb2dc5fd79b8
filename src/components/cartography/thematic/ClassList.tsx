import {useState, type ReactNode} from 'react';
import {legendTexts} from '../../../i18n/legendTexts';
import type {VectorLayer} from '../../../model/layer';
import {describeTheme} from '../../../model/legend/legend';
import type {Theme} from '../../../model/thematicLayer';
import {Card, ColorSheet} from '../../controls';
import {LegendRows} from '../legend/LegendRows';
import {useClassCounts} from '../legend/useClassCounts';

interface ClassListProps {
  layer: VectorLayer;
  theme: Theme;
  /** One for each legend entry of `theme`. */
  colors: string[];
  onChange(colors: string[]): void;
  /** Shown above the rows. */
  children?: ReactNode;
}

/** The classes, categories or series of a theme. A tap on one changes its color. */
export function ClassList({layer, theme, colors, onChange, children}: ClassListProps) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const counts = useClassCounts(layer, theme);
  const {entries} = describeTheme(theme, layer, legendTexts);
  return (
    <Card padded={false}>
      {children}
      <LegendRows entries={entries} counts={counts} onPressEntry={setEditedIndex} />
      {editedIndex !== null && (
        <ColorSheet
          visible
          title={entries[editedIndex].label}
          value={colors[editedIndex]}
          onChange={next =>
            onChange(colors.map((color, index) => (index === editedIndex ? next : color)))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
