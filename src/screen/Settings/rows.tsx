import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, ListRow, Sheet, type IconName} from '../../components';

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function LinkRow(props: RowProps & {onPress(): void}): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="chevron-right" tone="textMuted" />}
    />
  );
}

/** A row that opens `children` in a sheet. */
export function SheetRow({
  children,
  ...rowProps
}: RowProps & {children: ReactNode}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <LinkRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet
        title={rowProps.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </View>
  );
}
