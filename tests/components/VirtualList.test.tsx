import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../src/components/VirtualList';

const buildList = (names: string[]) => (
  <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

it('ignores a late layout event of an item that has left the data', async () => {
  render(buildList(['Pool', 'Spa']));
  await screen.findByText('Spa');
  const [cell] = screen.root.findAll((node) => node.type === 'View' && node.props.index === 1);
  const { onLayout } = cell.props;

  screen.rerender(buildList(['Pool']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});
