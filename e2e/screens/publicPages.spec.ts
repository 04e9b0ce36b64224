import { defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

for (const name of ['terms', 'privacy', 'support']) {
  defineScreen(`page-${name}`, (page) => page.goto(`${API_URL}/${name}`));
}

defineState('page-privacy-spanish', (page) => page.goto(`${API_URL}/privacy?lang=es`));

defineScreen('page-invite', (page) => page.goto(`${API_URL}/invite/K7QM4XPD`));

defineState('page-invite-incomplete', (page) => page.goto(`${API_URL}/invite/K7QM`));
