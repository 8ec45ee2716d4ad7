// A simulated phone: the real engine and services, on a simulated field and clock.
import { setImmediate as promisesSettled } from 'node:timers/promises';
import { createKeyboard } from '../../src/typing/createKeyboard';
import { SAMPLE_REQUEST } from '../../src/typing/layouts/sampleGeometry';
import { createSimulatedClock } from '../../src/typing/simulation/simulatedClock';
import { createSimulatedHost } from '../../src/typing/simulation/simulatedHost';
import { createTestServices } from '../../test/createTestServices';
import { APPS, describeField } from './fields';
import { parseMarked } from './markedText';

/** `overrides` may replace the field's `app`, the key `feedback`, or any argument of the services. */
export async function startPhone(scenario, { database, keyValue }, { app, feedback, ...overrides } = {}) {
  const clock = createSimulatedClock(Date.parse(scenario.now));
  const environment = { ...SAMPLE_REQUEST.environment, shown: true, locked: scenario.locked };
  const { host, simulation } = createSimulatedHost({ clock, environment });
  const startServices = (choices) =>
    createTestServices({ database, keyValue, clock, locale: scenario.locale, ...overrides, ...choices });
  let focused;

  const phone = {
    clock,
    host,
    simulation,
    locked: scenario.locked,
    services: await startServices({ premium: scenario.premium, settings: scenario.settings }),

    wait: (ms) => clock.pass(ms, promisesSettled),

    /** Android puts the keyboard away between two apps' fields, and opens it again on the next. */
    focus(field, content = parseMarked(field.text)) {
      focused = field;
      simulation.setEnvironment({ shown: false });
      simulation.focus(describeField(field), content, app ?? APPS[field.app]());
      simulation.setEnvironment({ shown: true });
    },

    async stop() {
      simulation.setEnvironment({ shown: false });
      await promisesSettled();
      phone.keyboard.dispose();
      clock.clearAll();
    },

    async restart() {
      await phone.stop();
      phone.services = await startServices();
      const { text, start, end } = simulation.state();
      phone.focus(focused, { text, start, end });
      startKeyboard();
    },
  };

  function startKeyboard() {
    phone.keyboard = createKeyboard({ host, clock, services: phone.services, feedback });
    phone.keyboard.resize(environment.screenWidth);
  }

  await phone.services.languages.replaceAll(
    scenario.languages.map((code) => ({ code, layout: scenario.layouts[code] })),
  );
  phone.focus(scenario.field);
  startKeyboard();
  await phone.wait(0);
  return phone;
}
