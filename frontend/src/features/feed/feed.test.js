import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { publishFeedPost } from '../../../dev/testData/administration';

test('a pharmacist opens a post from the feed', async () => {
  await renderApp(await api.signInAs('pharmacist'));
  await openScreen(ROUTES.TABS, { screen: ROUTES.FEED });

  await pressButton(/Dengue/);

  expect(await screen.findByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
});

test('an https link opens in the browser', async () => {
  const post = await publishFeedPost(api, {
    body: 'Read [the notice](https://example.com/notice).',
  });
  await renderApp(await api.signInAs('pharmacist'));
  await openScreen(ROUTES.FEED_POST, { postId: post.id });

  await userEvent.press(await screen.findByRole('link', { name: 'the notice' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/notice');
});

test('the editor previews Markdown', async () => {
  await renderApp(await api.signInAs('admin'));
  await openScreen(ROUTES.ADMIN_FEED_POST_EDITOR);

  await fillField('Text', '## Storage');
  await userEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  expect(await screen.findByRole('heading', { name: 'Storage' })).toBeOnTheScreen();
});
