import corridorOff from '@assets/artwork/zone-corridor-off.webp';
import corridorOn from '@assets/artwork/zone-corridor-on.webp';
import emptyOff from '@assets/artwork/zone-empty-off.webp';
import emptyOn from '@assets/artwork/zone-empty-on.webp';
import hotelOff from '@assets/artwork/zone-hotel-off.webp';
import hotelOn from '@assets/artwork/zone-hotel-on.webp';
import lobbyOff from '@assets/artwork/zone-lobby-off.webp';
import lobbyOn from '@assets/artwork/zone-lobby-on.webp';
import meetingOff from '@assets/artwork/zone-meeting-off.webp';
import meetingOn from '@assets/artwork/zone-meeting-on.webp';
import officeOff from '@assets/artwork/zone-office-off.webp';
import officeOn from '@assets/artwork/zone-office-on.webp';
import parkingOff from '@assets/artwork/zone-parking-off.webp';
import parkingOn from '@assets/artwork/zone-parking-on.webp';
import storeOff from '@assets/artwork/zone-store-off.webp';
import storeOn from '@assets/artwork/zone-store-on.webp';
import supermarketOff from '@assets/artwork/zone-supermarket-off.webp';
import supermarketOn from '@assets/artwork/zone-supermarket-on.webp';
import warehouseOff from '@assets/artwork/zone-warehouse-off.webp';
import warehouseOn from '@assets/artwork/zone-warehouse-on.webp';

export const ZONE_IMAGES = {
  corridor: { off: corridorOff, on: corridorOn },
  empty: { off: emptyOff, on: emptyOn },
  hotel: { off: hotelOff, on: hotelOn },
  lobby: { off: lobbyOff, on: lobbyOn },
  meeting: { off: meetingOff, on: meetingOn },
  office: { off: officeOff, on: officeOn },
  parking: { off: parkingOff, on: parkingOn },
  store: { off: storeOff, on: storeOn },
  supermarket: { off: supermarketOff, on: supermarketOn },
  warehouse: { off: warehouseOff, on: warehouseOn },
};
