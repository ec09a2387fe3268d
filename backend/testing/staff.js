import { randomUUID } from 'node:crypto';

/** Adds an administrator through the API, and returns their record, password and calls. */
export async function addStaff(client, role) {
  const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
  const person = await client.admin.post('/admin/staff', { email, role });
  const { token } = await client.anyone.post('/admin/sign-in', person);
  return { ...person, ...client.as(token), token };
}
