// The URL that starts a call to a stored phone number.

export function getPhoneUrl(phone: string): string {
  const isInternational = /^\D*\+/.test(phone);
  // In "+44 (0)1233 ...", the trunk prefix in brackets is not dialled after the country code.
  const digits = (isInternational ? phone.replace('(0)', '') : phone).replace(/\D/g, '');
  return `tel:${isInternational ? '+' : ''}${digits}`;
}
