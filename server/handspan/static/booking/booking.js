// The time picker of the booking and move pages, and the booking page's details form.
// One file, because the first load has a budget of six requests.

const REQUEST_TIMEOUT_MS = 15_000;
const DRAFT_STORAGE_KEY = 'booking-draft';
const NETWORK_ERROR_MESSAGE =
  'We couldn’t get through. Check your connection and try again.';

const getElement = id => document.getElementById(id);
const pageData = JSON.parse(getElement('picker-data').textContent);
const detailsForm = getElement('details-form');
const chooseTimeButton = getElement('choose-time');

// A date is "2027-01-12" in the therapist's time zone, a month "2027-01" and a start an instant.
const picker = {startsByDate: new Map(), months: [], date: null, start: null};

function createFormatter(timeZone, options) {
  const formatter = new Intl.DateTimeFormat('en-GB', {timeZone, ...options});
  return isoText => formatter.format(new Date(isoText)).replace(',', '');
}

const LONG_DAY = {weekday: 'long', day: 'numeric', month: 'long'};
const formatDate = createFormatter('UTC', LONG_DAY);
const formatMonth = createFormatter('UTC', {month: 'long', year: 'numeric'});
const formatStartDay = createFormatter(pageData.timeZone, LONG_DAY);
const formatTime = createFormatter(pageData.timeZone, {timeStyle: 'short'});

const getMonth = date => date.slice(0, 7);
const getWeekdayIndex = date => (new Date(date).getUTCDay() + 6) % 7;

function addDays(date, dayCount) {
  const instant = new Date(date);
  instant.setUTCDate(instant.getUTCDate() + dayCount);
  return instant.toISOString().slice(0, 10);
}

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function setMessage(id, message) {
  getElement(id).textContent = message;
  getElement(id).hidden = !message;
}

function markPressed(containerId, value) {
  for (const button of getElement(containerId).querySelectorAll('button')) {
    button.setAttribute('aria-pressed', button.value === value);
  }
}

function showDays(days) {
  picker.startsByDate = new Map(days.map(day => [day.date, day.startTimes]));
  picker.months = [...new Set(days.map(day => getMonth(day.date)))];
  getElement('no-slots').hidden = days.length > 0;
  getElement('picker').hidden = days.length === 0;
  if (days.length > 0) {
    openDate(picker.startsByDate.has(picker.date) ? picker.date : days[0].date);
  }
}

/** Show the month that holds `date`, from the current week on, and select `date`. */
function openDate(date) {
  const month = getMonth(date);
  const monday = addDays(pageData.today, -getWeekdayIndex(pageData.today));
  const firstDate = monday > `${month}-01` ? monday : `${month}-01`;
  const buttons = [];
  for (let day = firstDate; getMonth(day) === month; day = addDays(day, 1)) {
    buttons.push(createDayButton(day));
  }
  buttons[0].style.gridColumnStart = getWeekdayIndex(firstDate) + 1;
  getElement('days').replaceChildren(...buttons);
  getElement('month-name').textContent = formatMonth(month);
  getElement('previous-month').disabled = month === picker.months[0];
  getElement('next-month').disabled = month === picker.months.at(-1);
  selectDate(date);
}

function createDayButton(date) {
  const button = createElement('button', {
    value: date,
    textContent: Number(date.slice(8)),
    disabled: !picker.startsByDate.has(date),
    onclick: () => selectDate(date),
  });
  button.setAttribute('aria-label', formatDate(date));
  return button;
}

function changeMonth(offset) {
  const index = picker.months.indexOf(getMonth(picker.date));
  const dates = [...picker.startsByDate.keys()];
  openDate(
    dates.find(date => getMonth(date) === picker.months[index + offset]),
  );
  // The pressed arrow may now be disabled, which would drop the keyboard focus.
  if (document.activeElement.disabled) {
    getElement('month-name').focus();
  }
}

function selectDate(date) {
  picker.date = date;
  markPressed('days', date);
  getElement('day-name').textContent = formatDate(date);
  const periods = {Morning: [], Afternoon: [], Evening: []};
  for (const start of picker.startsByDate.get(date)) {
    const time = formatTime(start);
    periods[getPeriodName(time)].push(
      createElement('button', {
        value: start,
        textContent: time,
        onclick: () => selectStart(start),
      }),
    );
  }
  getElement('times').replaceChildren(
    ...Object.entries(periods)
      .filter(([, buttons]) => buttons.length > 0)
      .flatMap(([name, buttons]) => [
        createElement('h3', {textContent: name}),
        createElement('div', {className: 'times'}, buttons),
      ]),
  );
  selectStart(null);
}

function getPeriodName(time) {
  if (time < '12:00') {
    return 'Morning';
  }
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

function selectStart(start) {
  picker.start = start;
  markPressed('times', start);
  chooseTimeButton.disabled = !start;
  chooseTimeButton.textContent = start
    ? `${chooseTimeButton.dataset.label} ${formatTime(start)}`
    : 'Pick a time';
}

/** Resolve to the response's JSON body, with `ok`. A network failure resolves as an error body. */
async function requestJson(url, options) {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, {...options, signal, cache: 'no-store'});
    return {ok: response.ok, ...(await response.json())};
  } catch {
    return {ok: false, message: NETWORK_ERROR_MESSAGE};
  }
}

/** Post the choice, with a spinner on `button`. After a taken slot, the slots are refreshed. */
async function submitChoice(button, fields, headers) {
  button.disabled = true;
  button.setAttribute('aria-busy', true);
  const result = await requestJson(pageData.submitUrl, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify({...pageData.body, ...fields}),
  });
  if (!result.ok) {
    button.disabled = false;
    if (result.code === 'slot_taken') {
      await refreshSlots();
      result.message += '. Please pick another.';
    }
    button.removeAttribute('aria-busy');
  }
  return result;
}

async function refreshSlots() {
  const result = await requestJson(pageData.slotsUrl);
  if (result.ok) {
    showDays(result.days);
  }
  selectStart(null);
}

function showTimeError(message) {
  setMessage('time-error', message);
  scrollTo(0, 0);
}

async function submitMove() {
  const result = await submitChoice(chooseTimeButton, {start: picker.start});
  if (result.ok) {
    location.replace(`${result.manageUrl}?done=moved`);
  } else {
    showTimeError(result.message);
  }
}

/** The details step is a history entry that holds the chosen date and start. */
function showCurrentStep() {
  const start = history.state?.start;
  for (const element of document.querySelectorAll('[data-step]')) {
    element.hidden = element.dataset.step !== (start ? 'details' : 'time');
  }
  scrollTo(0, 0);
  if (start) {
    getElement('chosen-time').textContent =
      `${formatStartDay(start)} at ${formatTime(start)}`;
    setMessage('details-error', '');
    getElement('details-heading').focus({preventScroll: true});
  } else {
    getElement('month-name').focus({preventScroll: true});
  }
}

function openDetailsStep() {
  setMessage('time-error', '');
  history.pushState({date: picker.date, start: picker.start}, '');
  showCurrentStep();
}

const listInputs = () => [...detailsForm.querySelectorAll('.input')];
const readFields = () => Object.fromEntries(new FormData(detailsForm));

function setFieldError(input, message) {
  input.setAttribute('aria-invalid', Boolean(message));
  setMessage(`${input.name}-error`, message);
}

function validateInput(input) {
  const isBlank = input.required && !input.value.trim();
  const isValid = !isBlank && input.validity.valid;
  setFieldError(input, isValid ? '' : input.dataset.missingMessage);
}

function focusInvalidInput() {
  const input = detailsForm.querySelector('[aria-invalid="true"]');
  input?.focus();
  return Boolean(input);
}

/** Run `action` on sessionStorage, which throws if the visitor has blocked site data. */
function accessStorage(action) {
  try {
    return action(sessionStorage);
  } catch {
    return null;
  }
}

// The draft survives a reload and a change of treatment, and ends with the tab.
const draft = JSON.parse(
  accessStorage(storage => storage.getItem(DRAFT_STORAGE_KEY)),
) ?? {idempotencyKey: crypto.getRandomValues(new Uint32Array(4)).join('-')};

function saveDraft() {
  const text = JSON.stringify(Object.assign(draft, readFields()));
  accessStorage(storage => storage.setItem(DRAFT_STORAGE_KEY, text));
}

async function submitBooking(event) {
  event.preventDefault();
  setMessage('details-error', '');
  listInputs().forEach(validateInput);
  if (focusInvalidInput()) {
    return;
  }
  const result = await submitChoice(
    getElement('confirm-booking'),
    {...readFields(), start: history.state.start},
    {'Idempotency-Key': draft.idempotencyKey},
  );
  if (result.ok) {
    accessStorage(storage => storage.removeItem(DRAFT_STORAGE_KEY));
    location.replace(`${result.manageUrl}?done=booked`);
  } else if (result.code === 'slot_taken') {
    showTimeError(result.message);
    closeDetailsStep();
  } else {
    showDetailsErrors(result);
  }
}

function closeDetailsStep() {
  if (history.state?.start) {
    history.back();
  }
}

function showDetailsErrors({fields, message}) {
  listInputs().forEach(input => setFieldError(input, fields?.[input.name]));
  if (!focusInvalidInput()) {
    setMessage('details-error', message);
    getElement('details-error').scrollIntoView({block: 'center'});
  }
}

function setUpDetailsForm() {
  for (const input of listInputs()) {
    input.value = draft[input.name] ?? '';
    input.onchange = () => validateInput(input);
    input.oninput = () => {
      setFieldError(input, '');
      saveDraft();
    };
  }
  for (const button of detailsForm.querySelectorAll('[data-back]')) {
    button.onclick = closeDetailsStep;
  }
  detailsForm.onsubmit = submitBooking;
  history.scrollRestoration = 'manual';
  addEventListener('popstate', showCurrentStep);
  showCurrentStep();
}

getElement('previous-month').onclick = () => changeMonth(-1);
getElement('next-month').onclick = () => changeMonth(1);
getElement('zone-note').hidden =
  Intl.DateTimeFormat().resolvedOptions().timeZone === pageData.timeZone;
chooseTimeButton.onclick = detailsForm ? openDetailsStep : submitMove;
// A page restored from the back-forward cache would show outdated slots.
addEventListener('pageshow', event => event.persisted && location.reload());

picker.date = history.state?.date ?? getElement('picker').dataset.initialDate;
showDays(pageData.days);
if (detailsForm) {
  setUpDetailsForm();
}
