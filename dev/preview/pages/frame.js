/* eslint-env browser */
const {devices, notes} = window.pageData;
const frame = document.querySelector('iframe');
const form = document.querySelector('form');
const controls = form.elements;

/** The controls' state is kept in the address, so that it survives a reload. */
function saveControls() {
  const query = new URLSearchParams(new FormData(form));
  history.replaceState(null, '', `?${query}`);
  return query;
}

function restoreControls() {
  const query = new URLSearchParams(location.search);
  controls.device.value = query.get('device') ?? 'phone';
  controls.offline.checked = query.has('offline');
  controls.denyLocation.checked = query.has('denyLocation');
}

function restartApp() {
  const {width, height} = devices[controls.device.value];
  Object.assign(frame, {width, height, src: `/app?${saveControls()}`});
}

/** The app page defines `preview` some time after it has loaded. */
async function getPreviewHandle() {
  while (!frame.contentWindow.preview) {
    await new Promise(requestAnimationFrame);
  }
  return frame.contentWindow.preview;
}

async function loadDemoWorkspace() {
  controls.loadDemo.disabled = true;
  controls.status.value = '';
  try {
    await (await getPreviewHandle()).runAction('loadDemoWorkspace');
  } catch (error) {
    controls.status.value = error.message;
  } finally {
    controls.loadDemo.disabled = false;
  }
}

function addNote({label, value}) {
  const term = Object.assign(document.createElement('dt'), {textContent: label});
  const description = Object.assign(document.createElement('dd'), {textContent: value});
  document.querySelector('dl').append(term, description);
}

controls.loadDemo.addEventListener('click', loadDemoWorkspace);
controls.restart.addEventListener('click', restartApp);
controls.device.addEventListener('change', restartApp);
controls.denyLocation.addEventListener('change', restartApp);
controls.offline.addEventListener('change', async () => {
  saveControls();
  (await getPreviewHandle()).network.setOnline(!controls.offline.checked);
});

notes.forEach(addNote);
restoreControls();
restartApp();
