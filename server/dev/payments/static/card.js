/* eslint-env browser */
const BRAND_PATTERNS = { MIR: /^220[0-4]/, Mastercard: /^(5[1-5]|2[2-7])/, Visa: /^4/ };

const getDigits = text => text.replace(/\D/g, '');
const findBrand = digits => Object.keys(BRAND_PATTERNS).find(brand => BRAND_PATTERNS[brand].test(digits));

function passesLuhnCheck(digits) {
  const weightedDigits = [...digits].reverse().map((digit, index) => digit * (index % 2 ? 2 : 1));
  return weightedDigits.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

function isValidExpiry(digits) {
  const [month, year] = [Number(digits.slice(0, 2)), 2000 + Number(digits.slice(2))];
  return month >= 1 && month <= 12 && new Date(year, month) > new Date();
}

const FIELDS = {
  number: {
    format: digits => digits.slice(0, 19).replace(/(\d{4})(?=\d)/g, '$1 '),
    isValid: digits => digits.length >= 16 && Boolean(findBrand(digits)) && passesLuhnCheck(digits),
  },
  expiry: { format: digits => digits.slice(0, 4).replace(/^(\d\d)(?=\d)/, '$1 / '), isValid: isValidExpiry },
  cvc: { format: digits => digits.slice(0, 3), isValid: digits => digits.length === 3 },
  code: { format: digits => digits.slice(0, 6), isValid: digits => digits.length === 6 },
};

function showValidity(input, isValid) {
  input.setAttribute('aria-invalid', !isValid);
  document.getElementById(`${input.id}-error`).hidden = isValid;
}

const inputs = [...document.querySelectorAll('input')].filter(input => input.id in FIELDS);

for (const input of inputs) {
  input.addEventListener('input', () => {
    const digits = getDigits(input.value);
    input.value = FIELDS[input.id].format(digits);
    showValidity(input, true);
    if (input.id === 'number') {
      document.getElementById('brand').textContent = findBrand(digits) ?? '';
    }
  });
}

document.addEventListener('submit', event => {
  for (const input of inputs.filter(({ id, value }) => !FIELDS[id].isValid(getDigits(value)))) {
    showValidity(input, false);
    event.preventDefault();
  }
});

const returnLink = document.getElementById('return-link');
if (returnLink && window.parent === window) {
  location.replace(returnLink.href);
} else if (returnLink) {
  // Unlike a WebView, the preview cannot observe where its frame navigates.
  window.parent.postMessage({ navigationUrl: returnLink.href }, '*');
}
