# Each pair is shown on both species, in the order of this file. `difference` names both fish.
- species: [red-snapper, vermilion-snapper]
  difference: Red snapper has a big mouth and a pointed anal fin; vermilion snapper has a small mouth and a rounded one.
- species: [red-snapper, silk-snapper]
  difference: Red snapper has a red iris; silk snapper has a bright yellow one.
- species: [red-snapper, blackfin-snapper]
  difference: Blackfin snapper has a bold black comma at the pectoral fin base; red snapper does not.
- species: [red-snapper, mutton-snapper]
  difference: Mutton snapper has blue lines under the eye; red snapper has a plain red face.
- species: [lane-snapper, mutton-snapper]
  difference: Lane snapper has a rounded anal fin; mutton snapper has a pointed one.
- species: [lane-snapper, vermilion-snapper]
  difference: Lane snapper has a dark spot on the upper side; vermilion snapper has none.
- species: [vermilion-snapper, wenchman]
  difference: Vermilion snapper has 12 or 13 dorsal spines; wenchman has 10.
- species: [queen-snapper, wenchman]
  difference: Queen snapper has a deeply notched dorsal fin; on a wenchman it runs on without a notch.
- species: [queen-snapper, silk-snapper]
  difference: Queen snapper has long, trailing tail lobes; silk snapper has a shallow fork.
- species: [blackfin-snapper, silk-snapper]
  difference: Blackfin snapper has a black blotch at the pectoral fin base; silk snapper is unmarked there.
- species: [gray-snapper, cubera-snapper]
  difference:
    The tooth patch on the roof of the mouth is an anchor with a shank in gray snapper, and a triangle with no shank in
    cubera snapper. Cubera also has thicker lips and big canines in both jaws.
- species: [gray-snapper, schoolmaster]
  difference: Schoolmaster has yellow fins; gray snapper has gray or reddish ones.
- species: [gray-snapper, dog-snapper]
  difference: Dog snapper has a pale triangle under the eye; gray snapper does not.
- species: [dog-snapper, schoolmaster]
  difference: Dog snapper has a pale teardrop patch below the eye; schoolmaster has at most a thin blue line.
- species: [cubera-snapper, dog-snapper]
  difference: Cubera snapper has a plain cheek; dog snapper has a pale triangle and blue dots there.
- species: [yellowtail-snapper, rainbow-runner]
  difference:
    Rainbow runner has two blue stripes and finlets by the tail; yellowtail snapper has yellow spots and no finlets.
- species: [gag, black-grouper]
  difference: Gag has wavy, kiss-shaped marks; black grouper has boxy blotches with brassy spots.
- species: [gag, scamp]
  difference: Scamp has a ragged tail with trailing rays; gag has a smooth-edged tail.
- species: [scamp, yellowmouth-grouper]
  difference:
    The rays that stick out of the tail are long and uneven on scamp, and short and even on yellowmouth grouper.
- species: [black-grouper, yellowfin-grouper]
  difference: Yellowfin grouper has a wide yellow band on the pectoral fin; black grouper has only a thin orange edge.
- species: [red-grouper, nassau-grouper]
  difference: Nassau grouper has a black saddle just ahead of the tail; red grouper has none.
- species: [red-grouper, red-hind]
  difference: Red hind is covered in round red spots; red grouper has loose, pale blotches.
- species: [yellowedge-grouper, snowy-grouper]
  difference: The spiny dorsal fin is edged in yellow on yellowedge grouper, and in black on snowy grouper.
- species: [snowy-grouper, warsaw-grouper]
  difference: Warsaw grouper has 10 dorsal spines, the second very long; snowy grouper has 11, with none standing out.
- species: [warsaw-grouper, atlantic-goliath-grouper]
  difference: Goliath grouper has a rounded tail; Warsaw grouper has a square one.
- species: [speckled-hind, snowy-grouper]
  difference: Speckled hind has dense white specks, even on the fins; snowy grouper has well-spaced spots in rows.
- species: [speckled-hind, red-hind]
  difference: Speckled hind has white spots on a dark body; red hind has red spots on a pale one.
- species: [red-hind, rock-hind]
  difference: Rock hind has dark saddles on the back and ahead of the tail; red hind has none.
- species: [red-hind, graysby]
  difference: Graysby has a few bold dots just below the dorsal fin; red hind lacks them.
- species: [rock-hind, graysby]
  difference: Rock hind has a dark saddle just ahead of the tail; graysby does not.
- species: [black-sea-bass, sand-perch]
  difference:
    Sand perch is slim and tan with a forked tail; black sea bass is stout and blackish with a rounded or three-lobed
    tail.
- species: [greater-amberjack, lesser-amberjack]
  difference:
    The eye band reaches the first dorsal fin on greater amberjack, and stops well short of it on lesser amberjack.
- species: [greater-amberjack, almaco-jack]
  difference: Almaco jack has a tall, sickle-shaped second dorsal fin; on greater amberjack it is low.
- species: [greater-amberjack, banded-rudderfish]
  difference:
    The anal fin base is about two-thirds as long as the second dorsal's on greater amberjack, and about half on banded
    rudderfish.
- species: [lesser-amberjack, almaco-jack]
  difference: Almaco jack has a high, hooked lobe on the second dorsal fin; lesser amberjack has a short one.
- species: [lesser-amberjack, banded-rudderfish]
  difference: The eye band stops short of the dorsal fin on lesser amberjack, and reaches it on banded rudderfish.
- species: [almaco-jack, banded-rudderfish]
  difference: Almaco jack is deep-bodied with a tall second dorsal fin; banded rudderfish is slender with a low one.
- species: [banded-rudderfish, bluefish]
  difference: Bluefish has a row of large, sharp teeth; banded rudderfish has only sandpapery ones.
- species: [tilefish, blueline-tilefish]
  difference: Golden tilefish has a fleshy crest on its head; blueline tilefish has none.
- species: [tilefish, goldface-tilefish]
  difference: Golden tilefish has a head crest and yellow spots; goldface tilefish has neither.
- species: [blueline-tilefish, goldface-tilefish]
  difference: Goldface tilefish has a broad gold streak under the eye; blueline tilefish has a narrow, mostly blue line.
- species: [red-porgy, jolthead-porgy]
  difference:
    Red porgy is pink with a short face; jolthead porgy is brassy silver with a long face and orange mouth corners.
- species: [sheepshead, black-drum]
  difference: Black drum has chin barbels; sheepshead has a bare chin and big front teeth.
- species: [sheepshead, atlantic-spadefish]
  difference: Spadefish has tall, swept-back dorsal and anal lobes; sheepshead has one long, spiny dorsal fin.
- species: [sheepshead, pinfish]
  difference: Pinfish has a dark shoulder spot and yellow stripes; sheepshead has only bold black bars.
- species: [pinfish, pigfish]
  difference: Pinfish has a dark spot behind the gill cover; pigfish has bronze freckles and no such spot.
- species: [pinfish, spot]
  difference: Pinfish has thin stripes running head to tail; spot has slanting bars on its back.
- species: [white-grunt, tomtate]
  difference: Tomtate has a black spot at the tail base; adult white grunt has none.
- species: [white-grunt, pigfish]
  difference: White grunt has a large mouth that is red inside; pigfish has a small, pale one.
- species: [red-drum, black-drum]
  difference: Black drum has barbels under the chin; red drum has none.
- species: [red-drum, atlantic-croaker]
  difference: Red drum has a black spot at the tail base; Atlantic croaker does not.
- species: [spotted-seatrout, sand-seatrout]
  difference: Spotted seatrout has round black spots on its back and fins; sand seatrout is unspotted.
- species: [sand-seatrout, silver-seatrout]
  difference: 'Count the soft anal rays: usually 11 on sand seatrout, and 8 or 9 on silver seatrout.'
- species: [sand-seatrout, silver-perch]
  difference: Sand seatrout has fangs in the upper jaw; silver perch has none.
- species: [silver-seatrout, silver-perch]
  difference: Silver seatrout has one or two front fangs; silver perch has only tiny teeth.
- species: [atlantic-croaker, spot]
  difference: Spot has a dark shoulder spot and a forked tail; Atlantic croaker has neither.
- species: [atlantic-croaker, southern-kingfish]
  difference: Southern kingfish has one stout chin barbel; Atlantic croaker has a row of tiny ones.
- species: [southern-kingfish, gulf-kingfish]
  difference:
    Gulf kingfish is plain silver with a black tail tip; southern kingfish has dusky blotches and no black tip.
- species: [tarpon, ladyfish]
  difference: Tarpon has huge scales and a trailing dorsal ray; ladyfish has tiny scales and no trailing ray.
- species: [ladyfish, bonefish]
  difference: Bonefish has a small mouth under its snout; ladyfish has a large mouth at the tip.
- species: [southern-flounder, gulf-flounder]
  difference: Gulf flounder has three ringed eyespots in a triangle; southern flounder has only unringed blotches.
- species: [striped-mullet, white-mullet]
  difference: Striped mullet has dark side stripes; white mullet is plain, with a gold spot on the gill cover.
- species: [hardhead-catfish, gafftopsail-catfish]
  difference: Gafftopsail catfish has long streamers on the dorsal and pectoral fins; hardhead catfish has none.
- species: [florida-pompano, permit]
  difference: Florida pompano has 22 to 27 soft dorsal rays; permit has 17 to 21, and a longer, darker lobe.
- species: [florida-pompano, crevalle-jack]
  difference: Crevalle jack has hard scutes ahead of the tail; Florida pompano is smooth there.
- species: [permit, african-pompano]
  difference: African pompano has a long, curved pectoral fin; permit has a short, dark one.
- species: [african-pompano, lookdown]
  difference:
    Lookdown has a very long, dished face with the mouth far below the eye; African pompano has a shorter, bulging one.
- species: [crevalle-jack, horse-eye-jack]
  difference: Crevalle jack has a black blotch on the pectoral fin; horse-eye jack has none.
- species: [crevalle-jack, blue-runner]
  difference:
    Crevalle jack has a blunt head and a blotch on the pectoral fin; blue runner has a tapered head and a clear fin.
- species: [horse-eye-jack, blue-runner]
  difference: Horse-eye jack has a yellow tail; blue runner has a dusky tail with black tips.
- species: [cobia, sharksucker]
  difference: Sharksucker has a suction disk on its head; cobia has a smooth head with short spines behind it.
- species: [king-mackerel, spanish-mackerel]
  difference:
    The lateral line drops sharply at mid-body on king mackerel, even young spotted ones; on Spanish mackerel it slopes
    gently.
- species: [king-mackerel, cero]
  difference: Cero has a bronze stripe along the side; king mackerel has none.
- species: [spanish-mackerel, cero]
  difference: Cero has a bronze stripe and dashes along the side; Spanish mackerel has only round spots.
- species: [king-mackerel, wahoo]
  difference: Wahoo has a beak as long as the rest of its head; king mackerel has a much shorter snout.
- species: [king-mackerel, great-barracuda]
  difference: King mackerel has a row of finlets ahead of the tail; great barracuda has none.
- species: [wahoo, great-barracuda]
  difference: Wahoo has one long first dorsal fin; great barracuda has two short ones set far apart.
- species: [little-tunny, skipjack-tuna]
  difference: Little tunny has wavy lines on its back; skipjack tuna has straight stripes on its belly.
- species: [little-tunny, blackfin-tuna]
  difference: Little tunny has a scribbled back and chest spots; blackfin tuna has neither.
- species: [skipjack-tuna, blackfin-tuna]
  difference: Skipjack tuna has dark lengthwise belly stripes; blackfin tuna has none.
- species: [blackfin-tuna, yellowfin-tuna]
  difference: The finlets are dusky on blackfin tuna, and bright yellow on yellowfin tuna.
- species: [blackfin-tuna, bigeye-tuna]
  difference: Bigeye tuna has yellow finlets edged in black; blackfin tuna has dark ones edged in white.
- species: [yellowfin-tuna, bigeye-tuna]
  difference: Big yellowfin tuna grow long, sickle-shaped second dorsal and anal fins; on bigeye tuna they stay short.
- species: [yellowfin-tuna, bluefin-tuna]
  difference: The pectoral fin reaches the second dorsal fin on yellowfin tuna, and falls far short on bluefin tuna.
- species: [bigeye-tuna, bluefin-tuna]
  difference:
    The pectoral fin is clearly shorter than the head on bluefin tuna, and about as long or longer on bigeye tuna.
- species: [blue-marlin, white-marlin]
  difference: The dorsal and anal fin tips are pointed on blue marlin, and rounded on white marlin.
- species: [blue-marlin, swordfish]
  difference: Swordfish has a flat bill and no pelvic fins; blue marlin has a round bill and thin pelvic fins.
- species: [white-marlin, roundscale-spearfish]
  difference:
    The vent is close to the anal fin on white marlin, and ahead by half that fin's height or more on roundscale
    spearfish.
- species: [white-marlin, longbill-spearfish]
  difference:
    White marlin has a spotted dorsal fin that drops away quickly; on longbill spearfish it is unspotted and stays high.
- species: [white-marlin, sailfish]
  difference: The dorsal fin is tallest in the middle on sailfish, and at the very front on white marlin.
- species: [roundscale-spearfish, longbill-spearfish]
  difference:
    Longbill spearfish has a short bill and a dorsal fin that stays high; roundscale spearfish has a long bill and a fin
    that drops low.
- species: [longbill-spearfish, sailfish]
  difference: Sailfish has a spotted sail far taller than its body; longbill spearfish has a much lower, unspotted fin.
- species: [atlantic-sharpnose-shark, blacknose-shark]
  difference:
    Blacknose shark has a dark smudge on the snout tip; sharpnose shark has a plain snout and usually white side spots.
- species: [atlantic-sharpnose-shark, finetooth-shark]
  difference:
    The second dorsal fin starts over the middle of the anal fin on sharpnose shark, and over its front on finetooth
    shark.
- species: [blacktip-shark, spinner-shark]
  difference: Spinner shark has a black-tipped anal fin once past the pup stage; on blacktip shark that fin is pale.
- species: [blacktip-shark, finetooth-shark]
  difference: Finetooth shark has unmarked fins; blacktip shark has black tips on most of them.
- species: [spinner-shark, finetooth-shark]
  difference: Spinner shark has black fin tips once past the pup stage; finetooth shark never does.
- species: [blacktip-shark, sandbar-shark]
  difference: Sandbar shark has a ridge between the dorsal fins; blacktip shark has a smooth back.
- species: [bull-shark, sandbar-shark]
  difference: Sandbar shark has a skin ridge between the dorsal fins; bull shark has none.
- species: [bull-shark, dusky-shark]
  difference: Dusky shark has a ridge down its back; bull shark is smooth between the dorsal fins.
- species: [bull-shark, lemon-shark]
  difference: The second dorsal fin is nearly as big as the first on lemon shark, and much smaller on bull shark.
- species: [bull-shark, tiger-shark]
  difference: Tiger shark has dark bars or blotches on its sides; bull shark is plain gray.
- species: [sandbar-shark, dusky-shark]
  difference:
    Sandbar shark has a very tall dorsal fin over the pectoral base; on dusky shark it is lower and farther back.
- species: [sandbar-shark, silky-shark]
  difference:
    The dorsal fin is tall and over the pectorals on sandbar shark, and small and well behind them on silky shark.
- species: [dusky-shark, silky-shark]
  difference: The dorsal fin starts over the pectoral's rear tip on dusky shark, and clearly behind it on silky shark.
- species: [lemon-shark, nurse-shark]
  difference: Nurse shark has barbels by its mouth; lemon shark has none.
- species: [lemon-shark, blacknose-shark]
  difference: Lemon shark has two large dorsal fins; blacknose shark has a tiny second one.
- species: [bonnethead, scalloped-hammerhead]
  difference: Bonnethead has a narrow, smooth shovel of a head; scalloped hammerhead has a wide, notched hammer.
- species: [bonnethead, great-hammerhead]
  difference: Bonnethead has a rounded head; great hammerhead has a wide, straight-edged one.
- species: [scalloped-hammerhead, great-hammerhead]
  difference: The front of the hammer is arched on scalloped hammerhead, and nearly straight on great hammerhead.
