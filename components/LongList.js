import { FlatList } from 'react-native';

/** A list under its children. In a file of its own, so that FlatList is not loaded at launch. */
export function LongList({ children, ...props }) {
  return <FlatList ListHeaderComponent={<>{children}</>} {...props} />;
}
