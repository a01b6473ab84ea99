import { create } from 'zustand';

export const useDirection = create(() => ({ direction: 'ltr' }));

export const layoutDirection = {
  async applyDirection(isRtl) {
    const direction = isRtl ? 'rtl' : 'ltr';
    // Sheets render outside the root element.
    document.documentElement.dir = direction;
    useDirection.setState({ direction });
  },
};
