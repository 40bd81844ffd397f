commonName: Vermilion Snapper
otherNames: [beeliner, b-liner, mingo, mingo snapper]
scientificName: Rhomboplites aurorubens
family: Lutjanidae
category: reef
description:
  A slim, small-mouthed snapper that feeds in clouds well above the reef. It pecks rather than gulps, so small circle
  hooks and bits of squid on a two-hook rig fill the box. The bite often picks up after dark.
habitat: Over ledges, rock and wrecks on the middle and outer shelf, usually a little deeper than red snapper.
foodValue: 5
foodNotes: Small, delicate fillets that many rate above red snapper. Ideal scored and fried whole.
typicalLengthIn: { min: 10, max: 18 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Short snout and small, upturned mouth', x: 92, y: 308 }
  - { text: 'Thin yellow lines along the lower side', x: 590, y: 340 }
  - { text: 'Rounded anal fin', x: 770, y: 414 }
  - { text: 'Slim vermilion body, large eye', x: 164, y: 270 }
