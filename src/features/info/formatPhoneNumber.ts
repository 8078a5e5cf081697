/** Groups the digits of a Swiss number, as in +41 41 360 76 56. Other numbers stay unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+41(\d{2})(\d{3})(\d{2})(\d{2})$/, '+41 $1 $2 $3 $4');
}
