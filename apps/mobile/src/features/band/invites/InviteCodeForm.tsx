import { zodResolver } from '@hookform/resolvers/zod';
import { parseInviteCode } from '@standlight/core';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/api/ApiContext';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';

import { describeBandError } from '../useBandRequest';
import { buildInviteQuery } from './inviteQuery';

const codeSchema = z
  .string()
  .transform(parseInviteCode)
  .pipe(z.string('An invite code has 8 letters and digits.'));
const resolver = zodResolver(z.object({ code: codeSchema }));

export function InviteCodeForm(): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useForm({ resolver, defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async ({ code }) => {
    try {
      await queryClient.query(buildInviteQuery(api, code));
      router.setParams({ code });
    } catch (error) {
      form.setError('code', { message: describeBandError(error) });
    }
  });

  return (
    <ScreenScrollView>
      <Text color="textSecondary">
        Type the code from your band leader, or paste their invite link.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="ABCD 2345"
        isMonospace
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="primary"
        label="Continue"
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </ScreenScrollView>
  );
}
