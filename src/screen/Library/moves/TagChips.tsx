import xorBy from 'lodash/xorBy';
import type {ReactNode} from 'react';
import {Chip} from '../../../components';
import {getTagKey} from '../../../domain/move/tags';

export interface TagChipsProps {
  tags: string[];
  selectedTags: string[];
  onChange(selectedTags: string[]): void;
}

export function TagChips({
  tags,
  selectedTags,
  onChange,
}: TagChipsProps): ReactNode {
  const selectedKeys = selectedTags.map(getTagKey);
  return tags.map(tag => (
    <Chip
      key={tag}
      label={tag}
      isSelected={selectedKeys.includes(getTagKey(tag))}
      onPress={() => onChange(xorBy(selectedTags, [tag], getTagKey))}
    />
  ));
}
