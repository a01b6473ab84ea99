export const printAsync = jest.fn(async () => {});

export const printToFileAsync = jest.fn(async () => ({
  uri: 'file:///cache/Print/generated.pdf',
  numberOfPages: 1,
}));
