import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

function Pager({ pageIndex, children }) {
  return Children.map(children, (page, index) => (
    <View style={index === pageIndex ? styles.currentPage : styles.hiddenPage}>{page}</View>
  ));
}

export const pager = { Pager };

const styles = StyleSheet.create({ currentPage: { flex: 1 }, hiddenPage: { display: 'none' } });
