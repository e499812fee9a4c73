import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {FakeServices} from '../../fakes/createFakeServices';

const CHOICES = [
  {name: 'media', label: 'Photo storage', values: ['available', 'refusing', 'unresponsive']},
  {name: 'oauth', label: 'Google and Apple', values: ['authorized', 'cancelled', 'failed']},
] as const;

export function AccountControls({services}: {services: FakeServices}): ReactElement {
  const {accountOutcomes, addresses} = services;
  const outcomes = useStore(accountOutcomes);
  return (
    <fieldset>
      <legend>Account</legend>
      {CHOICES.map(({name, label, values}) => (
        <label key={name}>
          {label}
          <select
            value={outcomes[name]}
            onChange={event => accountOutcomes.setState({[name]: event.target.value})}>
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => window.open(`${addresses.devServerUrl}/inbox`)}>
        Open the mail inbox
      </button>
    </fieldset>
  );
}
