import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon as={Search} color="foregroundMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
