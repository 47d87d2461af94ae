import type { Amenity } from "@amrai/core/listing";
import Accessibility from "lucide-react-native/icons/accessibility";
import AirVent from "lucide-react-native/icons/air-vent";
import Baby from "lucide-react-native/icons/baby";
import ChefHat from "lucide-react-native/icons/chef-hat";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Dices from "lucide-react-native/icons/dices";
import Flame from "lucide-react-native/icons/flame";
import FlameKindling from "lucide-react-native/icons/flame-kindling";
import PlugZap from "lucide-react-native/icons/plug-zap";
import ShowerHead from "lucide-react-native/icons/shower-head";
import Speaker from "lucide-react-native/icons/speaker";
import Sprout from "lucide-react-native/icons/sprout";
import SquareParking from "lucide-react-native/icons/square-parking";
import Trees from "lucide-react-native/icons/trees";
import Tv from "lucide-react-native/icons/tv";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import Volleyball from "lucide-react-native/icons/volleyball";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import Wifi from "lucide-react-native/icons/wifi";
import type { Glyph } from "../../ui/icon";

export const amenityIcons: Record<Amenity, Glyph> = {
  pool: WavesLadder,
  lawn: Trees,
  air_conditioning: AirVent,
  wifi: Wifi,
  kitchen: CookingPot,
  cook: ChefHat,
  caretaker: UserRoundCheck,
  parking: SquareParking,
  power_backup: PlugZap,
  barbecue: Flame,
  bonfire: FlameKindling,
  music_system: Speaker,
  indoor_games: Dices,
  outdoor_games: Volleyball,
  play_area: Baby,
  rain_dance: CloudRain,
  orchard: Sprout,
  tv: Tv,
  hot_water: ShowerHead,
  step_free: Accessibility,
};
