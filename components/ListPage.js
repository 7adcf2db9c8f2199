import { FlatList } from 'react-native';
import { Page } from './Page';
import { PageContent } from './PageContent';

function ListContent({ list, children, ...frame }) {
  const hasBody = frame.hasBody || list.data.length > 0;
  return (
    <FlatList
      ListHeaderComponent={children && <>{children}</>}
      renderScrollComponent={(props) => (
        <PageContent {...props} {...frame} hasBody={hasBody} isList />
      )}
      {...list}
    />
  );
}

/** A Page whose children are followed by the rows of `list`, which is a FlatList's props. */
export function ListPage(props) {
  return <Page Content={ListContent} {...props} />;
}
