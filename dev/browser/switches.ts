import { Watched } from '../../src/core/common/Watched';
import type { Tier } from '../../src/ports/records/plan';

const TIERS: Tier[] = ['free', 'pro', 'unlimited'];

/** Wires the switches beside the frame. Their state lives in the address. */
export function connectSwitches() {
  const query = new URLSearchParams(location.search);
  const tier = TIERS.find(name => name === query.get('plan')) ?? 'unlimited';
  const offline = new Watched(false);

  function remember(name: string, value: string): void {
    query.set(name, value);
    history.replaceState(history.state, '', `?${query}`);
  }

  function connectCheckbox(name: string, apply: (on: boolean) => void): void {
    const checkbox = control(name);
    checkbox.checked = query.get(name) === '1';
    apply(checkbox.checked);

    checkbox.onchange = () => {
      remember(name, checkbox.checked ? '1' : '0');
      apply(checkbox.checked);
    };
  }

  connectCheckbox('wide', on => document.body.classList.toggle('wide', on));
  connectCheckbox('offline', on => offline.set(on));

  const plan = control('plan');
  plan.value = tier;
  plan.onchange = () => {
    remember('plan', plan.value);
    location.reload();
  };

  return { tier, offline, store: query.get('store') };
}

function control(name: string): HTMLInputElement {
  return document.querySelector(`#switches [name=${name}]`) as HTMLInputElement;
}
