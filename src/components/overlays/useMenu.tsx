import { View } from 'react-native';
import { DividedRows } from '../ui/Card';
import { IconCircle, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useShowOverlay } from './OverlayProvider';
import { Sheet } from './Sheet';

interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every item of a menu of exclusive choices. */
  isChecked?: boolean;
  onPress(): void;
}

/** Returns a function that shows a sheet of actions or choices. */
export function useMenu(): (title: string, items: MenuItem[]) => void {
  const showOverlay = useShowOverlay();
  return (title, items) =>
    showOverlay(close => (
      <Sheet title={title} onClose={close}>
        <View>
          <DividedRows>
            {items.map(item => (
              <Row
                key={item.label}
                title={item.label}
                titleColor={item.isDestructive ? 'error' : 'text'}
                subtitle={item.description}
                leading={item.icon && <IconCircle name={item.icon} isError={item.isDestructive} />}
                isChecked={item.isChecked}
                hasChevron={false}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ))}
          </DividedRows>
        </View>
      </Sheet>
    ));
}
