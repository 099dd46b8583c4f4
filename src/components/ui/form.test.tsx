import '@/lib/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { useAppForm } from './form';

const TYPE_OPTIONS = [
  { value: 'store', label: 'Store', image: null },
  { value: 'office', label: 'Office', image: null },
];

function SiteForm({ onSubmit }) {
  const form = useAppForm({
    defaultValues: { name: '', type: 'store' },
    validators: {
      onSubmit: z.object({ name: z.string().min(1, 'Enter a name.'), type: z.string() }),
    },
    onSubmit: ({ value }) => onSubmit(value),
  });

  return (
    <form.AppForm>
      <form.AppField name="name">{(field) => <field.TextField label="Name" />}</form.AppField>
      <form.AppField name="type">
        {(field) => <field.ChoiceGrid label="Type" options={TYPE_OPTIONS} />}
      </form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

it('submits the values of its bound fields', async () => {
  const onSubmit = jest.fn();
  render(<SiteForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Name'), 'Shop A');
  await userEvent.press(screen.getByRole('radio', { name: 'Office' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Shop A', type: 'office' });
});

it('shows a schema error until the field is corrected', async () => {
  render(<SiteForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');

  await userEvent.type(screen.getByLabelText('Name'), 'A');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('disables the submit button while submitting', async () => {
  render(<SiteForm onSubmit={() => new Promise(() => {})} />);

  await userEvent.type(screen.getByLabelText('Name'), 'A');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
});
