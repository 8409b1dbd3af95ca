/** A closed carbonate, cyanurate and borate system. docs/chemistry.md has the equations. Concentrations are mol/L. */
import { ASSUMED_TDS_PPM, convertToCelsius, getTotalDissolvedSolids, type Water } from './water';

export const ASSUMED_VALUES = { tempF: 82, ch: 250, cya: 0, tds: ASSUMED_TDS_PPM } as const;

export const MG_PER_ALKALINITY_EQUIVALENT = 50_043;
export const MG_PER_MOLE_CYANURIC_ACID = 129_070;
const MG_PER_MOLE_BORON = 10_811;
const MG_PER_MOLE_CALCIUM_CARBONATE = 100_087;
const MG_PER_MOLE_SODIUM_CHLORIDE = 58_440;
const AIR_CO2_ATMOSPHERES = 420e-6;

/** Below this carbonate alkalinity, the measured pH, TA and CYA contradict each other. */
const MIN_CARBONATE_ALKALINITY_PPM = 1;
const PH_SEARCH_RANGE = { min: 2, max: 12 };
const BISECTION_COUNT = 24;

/** Conditional constants at the water's temperature and ionic strength. */
interface EquilibriumConstants {
  carbonicAcid: number;
  bicarbonate: number;
  water: number;
  cyanuricAcid: number;
  boricAcid: number;
  co2Solubility: number;
}

export interface CarbonateSystem {
  constants: EquilibriumConstants;
  ph: number;
  alkalinity: number;
  totalInorganicCarbon: number;
  cyanurate: number;
  borate: number;
}

export type ModelFailure = 'missingPh' | 'missingAlkalinity' | 'contradictoryReadings';

function calculateConstants(water: Water): EquilibriumConstants {
  const celsius = convertToCelsius(water.tempF ?? ASSUMED_VALUES.tempF);
  const kelvin = celsius + 273.15;
  const ch = water.ch ?? ASSUMED_VALUES.ch;
  const ionicStrength = getTotalDissolvedSolids(water) / MG_PER_MOLE_SODIUM_CHLORIDE + ch / 100_000;
  const root = Math.sqrt(ionicStrength);
  const davies = (0.4883 + 0.00086 * celsius) * (root / (1 + root) - 0.3 * ionicStrength);
  const ionPairRatio =
    (ch / MG_PER_MOLE_CALCIUM_CARBONATE) * 10 ** (3.22 + 0.011 * (celsius - 25) - 8 * davies);
  return {
    carbonicAcid: 10 ** -(3404.71 / kelvin + 0.032786 * kelvin - 14.8435 - davies),
    bicarbonate: 10 ** -(2902.39 / kelvin + 0.02379 * kelvin - 6.498 - 3 * davies) * (1 + ionPairRatio),
    water: 10 ** -(4470.99 / kelvin + 0.01706 * kelvin - 6.0875 - davies),
    cyanuricAcid: 10 ** -(1743 / kelvin + 1.12 - davies),
    boricAcid: 10 ** -(705 / kelvin + 6.875 - davies),
    co2Solubility: 10 ** (2385.73 / kelvin + 0.0152642 * kelvin - 14.0184),
  };
}

/** Returns the equivalents of alkalinity per mole of inorganic carbon at `ph`. */
export function calculateCarbonateCharge({ constants }: CarbonateSystem, ph: number): number {
  const hydrogen = 10 ** -ph;
  const bicarbonateTerm = constants.carbonicAcid * hydrogen;
  const carbonateTerm = constants.carbonicAcid * constants.bicarbonate;
  return (bicarbonateTerm + 2 * carbonateTerm) / (hydrogen * hydrogen + bicarbonateTerm + carbonateTerm);
}

/** Returns the ionized fraction of cyanuric acid at `ph`. */
export function calculateCyanurateFraction({ constants }: CarbonateSystem, ph: number): number {
  return constants.cyanuricAcid / (constants.cyanuricAcid + 10 ** -ph);
}

function calculateNonCarbonateAlkalinity(system: CarbonateSystem, ph: number): number {
  const { constants, cyanurate, borate } = system;
  const hydrogen = 10 ** -ph;
  return (
    cyanurate * calculateCyanurateFraction(system, ph) +
    (borate * constants.boricAcid) / (constants.boricAcid + hydrogen) +
    constants.water / hydrogen -
    hydrogen
  );
}

/** Returns the alkalinity that the system's carbon, cyanurate and borate have at `ph`. */
export function calculateAlkalinity(system: CarbonateSystem, ph: number): number {
  return (
    system.totalInorganicCarbon * calculateCarbonateCharge(system, ph) +
    calculateNonCarbonateAlkalinity(system, ph)
  );
}

/** Derives the inorganic carbon from the measured values, or returns why that is impossible. */
export function createCarbonateSystem(water: Water): CarbonateSystem | ModelFailure {
  const { ph, ta } = water;
  if (ph == null) {
    return 'missingPh';
  }
  if (ta == null) {
    return 'missingAlkalinity';
  }
  const system: CarbonateSystem = {
    constants: calculateConstants(water),
    ph,
    alkalinity: ta / MG_PER_ALKALINITY_EQUIVALENT,
    totalInorganicCarbon: 0,
    cyanurate: (water.cya ?? ASSUMED_VALUES.cya) / MG_PER_MOLE_CYANURIC_ACID,
    borate: (water.borate ?? 0) / MG_PER_MOLE_BORON,
  };
  const carbonateAlkalinity = system.alkalinity - calculateNonCarbonateAlkalinity(system, ph);
  if (ta <= 0 || carbonateAlkalinity * MG_PER_ALKALINITY_EQUIVALENT < MIN_CARBONATE_ALKALINITY_PPM) {
    return 'contradictoryReadings';
  }
  return { ...system, totalInorganicCarbon: carbonateAlkalinity / calculateCarbonateCharge(system, ph) };
}

/** Finds the pH at which `getAlkalinity`, which must rise with pH, equals `alkalinity`. */
function bisectPh(alkalinity: number, getAlkalinity: (ph: number) => number): number {
  let { min, max } = PH_SEARCH_RANGE;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = (min + max) / 2;
    if (getAlkalinity(middle) < alkalinity) {
      min = middle;
    } else {
      max = middle;
    }
  }
  return (min + max) / 2;
}

/** Returns the pH that balances the system's totals when no CO2 escapes. */
export function solveClosedPh(system: CarbonateSystem): number {
  return bisectPh(system.alkalinity, (ph) => calculateAlkalinity(system, ph));
}

/** Returns the pH at which the dissolved CO2 is in equilibrium with air. */
export function solveAirPh(system: CarbonateSystem): number {
  const { co2Solubility, carbonicAcid, bicarbonate } = system.constants;
  return bisectPh(system.alkalinity, (ph) => {
    const hydrogen = 10 ** -ph;
    const bicarbonateIons = (co2Solubility * AIR_CO2_ATMOSPHERES * carbonicAcid) / hydrogen;
    return bicarbonateIons * (1 + (2 * bicarbonate) / hydrogen) + calculateNonCarbonateAlkalinity(system, ph);
  });
}
