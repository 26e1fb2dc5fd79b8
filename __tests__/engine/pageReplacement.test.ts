import {EngineClient, MAX_WORKSPACES_PER_WEBKIT_PAGE} from '../../src/bridge/EngineClient';
import {prepareRenderer} from '../../src/model/protocol/map';
import {PAGE_READY} from '../../src/model/protocol/messages';

function closeWorkspaces(count: number, isLoadedByWebKit: boolean) {
  const client = new EngineClient({isLoadedByWebKit});
  const replacePage = jest.fn();
  client.setPageReplacer(replacePage);
  client.receive(PAGE_READY);
  for (let index = 0; index < count; index++) {
    client.setWorkspace(null);
  }
  return {client, replacePage};
}

test.each([
  [MAX_WORKSPACES_PER_WEBKIT_PAGE - 1, true, 0],
  [MAX_WORKSPACES_PER_WEBKIT_PAGE, true, 1],
  [MAX_WORKSPACES_PER_WEBKIT_PAGE, false, 0],
])('closing %i workspaces with WebKit=%s replaces %i pages', (count, isWebKit, expectedCount) => {
  expect(closeWorkspaces(count, isWebKit).replacePage).toHaveBeenCalledTimes(expectedCount);
});

test('a call during the replacement goes to the new page once it is ready', () => {
  const {client} = closeWorkspaces(MAX_WORKSPACES_PER_WEBKIT_PAGE, true);
  const postMessage = jest.fn();
  client.call(prepareRenderer, null);

  client.setPage({postMessage});
  client.receive(PAGE_READY);

  expect(postMessage).toHaveBeenCalledWith(expect.stringContaining(prepareRenderer.name));
});
